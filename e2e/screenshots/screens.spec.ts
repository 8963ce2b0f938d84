import { LOCALES } from '../../src/domain/locale';
import { defineScenarioTests } from '../support/scenarios';
import { createScreenshotWriter } from '../support/screenshotWriter';

for (const locale of LOCALES) {
  defineScenarioTests(locale, (page, index) => createScreenshotWriter(page, locale, index));
}
