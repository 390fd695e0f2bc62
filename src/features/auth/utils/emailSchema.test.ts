import { createEmailSchema } from './emailSchema';

const schema = createEmailSchema('invalid');

describe('createEmailSchema', () => {
  it('trims and lowercases an address', () => {
    expect(schema.parse({ email: ' Min.Ji+app@Example.co.kr ' })).toEqual({
      email: 'min.ji+app@example.co.kr',
    });
  });

  it.each(['', 'minji', 'minji@example', 'min ji@example.com', `${'a'.repeat(243)}@example.com`])(
    'refuses "%s"',
    email => {
      expect(schema.safeParse({ email }).error?.issues[0].message).toBe('invalid');
    },
  );
});
