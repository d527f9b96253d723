import de from '../../mobile/src/i18n/locales/de.json';
import es from '../../mobile/src/i18n/locales/es.json';
import fr from '../../mobile/src/i18n/locales/fr.json';
import pt from '../../mobile/src/i18n/locales/pt.json';
import { expect, test } from '../support/fixtures';
import { getChart } from '../support/patterns';
import { getButton, getChildCard } from '../support/rooms';

const CATALOGUES = { 'de-DE': de, 'es-ES': es, 'fr-FR': fr, 'pt-BR': pt };

for (const [locale, { common, entry, log, patterns, settings }] of Object.entries(CATALOGUES)) {
  test(`the main screens in ${locale}`, async ({ demo, openDevice }) => {
    const device = await openDevice(demo.owner, { locale });
    const { page } = device;
    const capture = (name) => device.capture(`languages/${locale}-${name}`, { narrow: true });
    const openTab = (name) => page.getByRole('tab', { name }).click();
    const closeSheet = async () => {
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    };

    await openTab(common.tabs.patterns);
    await expect(getChart(page, patterns.metric.sleep)).toBeVisible();
    await capture('patterns');

    await openTab(common.tabs.rooms);
    await capture('rooms');

    await getChildCard(page, 'Mila').click();
    const bottleRow = page.getByRole('button', { name: new RegExp(`^${entry.feedKind.bottle}`) });
    await expect(bottleRow.first()).toBeVisible();
    await capture('today');

    await getButton(page, common.tabs.quickLog).click();
    await expect(page.getByRole('radio', { name: log.time.now })).toBeVisible();
    await capture('quick-log');
    await closeSheet();

    await bottleRow.first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture('feed');
    await closeSheet();

    await openTab(common.tabs.settings);
    await expect(page.getByRole('heading', { name: settings.preferences })).toBeVisible();
    await capture('settings');
  });
}
