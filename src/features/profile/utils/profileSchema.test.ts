import { i18n } from '../../../i18n';
import { createProfileSchema, getBirthDateRange, type ProfileInput } from './profileSchema';

const schema = createProfileSchema(i18n.getFixedT('en', 'profile'), new Date(2027, 0, 10));

function parseProfile(input: Partial<ProfileInput>) {
  return schema.safeParse({ birthDate: '1990-06-15', sex: 'f', heightCm: '165', ...input });
}

describe('createProfileSchema', () => {
  it.each(['172,5', ' 172.5 ', '１７２.５'])('reads the height "%s" as 172.5', heightCm => {
    expect(parseProfile({ heightCm }).data?.heightCm).toBe(172.5);
  });

  it.each(['100', '230'])('accepts the height limit %s', heightCm => {
    expect(parseProfile({ heightCm }).success).toBe(true);
  });

  it.each(['', '99.9', '230.1', '1.72', '1e2', 'tall'])('refuses the height "%s"', heightCm => {
    expect(parseProfile({ heightCm }).error?.issues).toMatchObject([
      { path: ['heightCm'], message: 'Enter a height from 100 to 230 cm.' },
    ]);
  });

  it.each(['1990-06-15', '2008-01-10', '1906-01-11'])('keeps the birth date %s', birthDate => {
    expect(parseProfile({ birthDate }).data?.birthDate).toBe(birthDate);
  });

  it.each(['2008-01-11', '1906-01-10'])('refuses the birth date %s', birthDate => {
    expect(parseProfile({ birthDate }).error?.issues).toMatchObject([
      { path: ['birthDate'], message: 'Jaeda is for ages 19 to 120.' },
    ]);
  });
});

describe('getBirthDateRange', () => {
  it('ends on 28 February when today is a leap day', () => {
    expect(getBirthDateRange(new Date(2028, 1, 29)).latest).toBe('2009-02-28');
  });
});
