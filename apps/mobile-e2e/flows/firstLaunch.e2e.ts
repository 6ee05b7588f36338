import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { createLocalDestinations } from '../support/localDestinations';
import { getShareEntry } from '../support/shelf';
import { createPhoto } from '../support/testFiles';

test('a new user starts a trial, sets up a bucket tile and shares a screenshot to it', async ({
  page,
  launchApp,
  request,
}) => {
  const { s3 } = await createLocalDestinations();
  const valuesByLabel = {
    Name: s3.name,
    Bucket: s3.bucket,
    Endpoint: s3.endpoint,
    'Access key': s3.accessKeyId,
    'Secret key': s3.secret.secretAccessKey,
    'Path prefix': s3.pathPrefix,
    'Public URL base': s3.urlBase,
  };
  const screenshot = await createPhoto('Screenshot at 09.15.png');
  const phone = await launchApp();

  await getButton(page, 'Add to Grid').tap();
  await getButton(page, /^Cloud storage/).tap();
  await getButton(page, 'Start free trial').tap();
  await getButton(page, 'New destination').tap();
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('radio', { name: s3.name })).toBeChecked();
  await getButton(page, 'Save').tap();
  await expect(getButton(page, s3.name)).toBeVisible();
  await phone.restartApp({ sharedItems: [screenshot] });
  await getButton(getShareEntry(page), s3.name).tap();

  await expect(page.getByTestId('toast')).toContainText('Link copied');
  const response = await request.get(await phone.readClipboard());
  expect(await response.body()).toEqual(Buffer.from(screenshot.content));
});
