import { createEmailSchema } from './emailSchema';

const schema = createEmailSchema('invalid');

describe('createEmailSchema', () => {
  it('trims and lowercases an address', () => {
    expect(schema.parse({ email: ' New.Member+app@Example.co.kr ' })).toEqual({
      email: 'new.member+app@example.co.kr',
    });
  });

  it.each([
    '',
    'member',
    'member@example',
    'new member@example.com',
    `${'a'.repeat(243)}@example.com`,
  ])('refuses "%s"', email => {
    expect(schema.safeParse({ email }).error?.issues[0].message).toBe('invalid');
  });
});
