import { Fhir } from 'fhir';
import { createItems, expect, READINGS, test, type TestAccount } from './support/fixtures';
import { waitForOpenedUrl } from './support/reports';
import { saveSession, subtractDays } from './support/results';

interface Resource {
  resourceType: string;
  code?: { coding?: { code: string }[] };
  valueQuantity?: { value: number; code: string };
}

interface Bundle {
  entry: { resource: Resource }[];
}

async function downloadBundle(member: TestAccount): Promise<Bundle> {
  const { url } = await member.api.post('/exports', { body: { format: 'fhir' } });
  return (await fetch(url)).json();
}

function listValidationErrors(resource: object): string[] {
  return new Fhir()
    .validate(resource, { errorOnUnexpected: true })
    .messages.filter(({ severity }) => severity === 'error' || severity === 'fatal')
    .map(({ location, message }) => `${location}: ${message}`);
}

test('Settings opens the download of the CSV archive', async ({ app, page, member, request }) => {
  await app.open(member);
  await app.navigate('Settings');

  await page.getByRole('button', { name: 'Export my data' }).click();
  await page.getByRole('button', { name: 'For Excel (CSV)' }).click();

  await expect(page.getByText('Download opened in your browser')).toBeVisible();
  const response = await request.get(await waitForOpenedUrl(page));
  expect(response.headers()['content-type']).toBe('application/zip');
});

test('the FHIR export of every type, band and source passes the validator', async ({
  member,
  station,
}) => {
  await station.uploadFor(member, createItems(READINGS.checkup));
  await saveSession(member, { ...READINGS.high, glucose: 60 }, subtractDays(1));
  await saveSession(member, { weight: 70 }, subtractDays(2), 'scale');

  const bundle = await downloadBundle(member);

  expect(bundle.entry).toHaveLength(15);
  expect(listValidationErrors(bundle)).toEqual([]);
});

test('the FHIR export without measurements passes the validator', async ({ member }) => {
  expect(listValidationErrors(await downloadBundle(member))).toEqual([]);
});

test('the validator inspects the Observations inside the Bundle', async ({ member }) => {
  await saveSession(member, READINGS.high);
  const bundle = await downloadBundle(member);

  delete bundle.entry[1]!.resource.code;

  expect(listValidationErrors(bundle)).toEqual([expect.stringContaining('code: Missing property')]);
});

test('Observations have LOINC codes and UCUM units', async ({ member, station }) => {
  await station.uploadFor(member, createItems(READINGS.checkup));

  const observations = (await downloadBundle(member)).entry
    .map(({ resource }) => resource)
    .filter(({ resourceType }) => resourceType === 'Observation');

  expect(
    observations.map(({ code, valueQuantity }) => [
      code?.coding?.[0]?.code,
      valueQuantity?.value,
      valueQuantity?.code,
    ]),
  ).toEqual([
    ['29463-7', 69.4, 'kg'],
    ['41982-0', 19.2, '%'],
    ['73964-9', 31.6, 'kg'],
    ['39156-5', 23.5, 'kg/m2'],
    ['85354-9', undefined, undefined],
    ['1558-6', 94, 'mg/dL'],
    ['2093-3', 208, 'mg/dL'],
    ['8302-2', 172, 'cm'],
    ['8280-0', 83, 'cm'],
    [undefined, 38, '{score}'],
  ]);
});
