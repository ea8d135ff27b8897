import { test as base, expect } from '../../support/fixtures.ts';
import { createNeighbours, type Neighbours } from './content.ts';
import { Gallery } from './Gallery.ts';
import { Phone } from './Phone.ts';

interface Fixtures {
  language: string;
  fontScale: number;
  insets: Record<string, number>;
  phone: Phone;
  /** A failed scene fails the test, but the remaining scenes still run. */
  runScene: (name: string, body: () => Promise<void>) => Promise<void>;
  createNeighbours: (content?: object) => Promise<Neighbours>;
}

/** Each test is one feature, and its title names the output directory. */
export const test = base.extend<Fixtures>({
  language: ['es', { option: true }],
  fontScale: [1, { option: true }],
  insets: [{}, { option: true }],

  phone: async ({ browser, openApp, insets, language, fontScale }, use, { project, title }) => {
    const page = await openApp(null, { parameters: { ...insets, push: 'granted' } });
    const gallery = new Gallery(project.name, title);
    await use(new Phone(page, gallery, { language, fontScale }));
    await gallery.writeContactSheets(browser);
  },

  runScene: ({ phone }, use) =>
    use(async (name, body) => {
      try {
        await body();
      } catch (error) {
        await phone.gallery.addScreenshot(phone.page, `FAILED ${name}`);
        expect.soft(error, `Scene "${name}" failed`).toBeUndefined();
      }
      await phone.network.removeRoutes();
      await phone.page.evaluate(() => window.itacate?.network.setOnline(true));
    }),

  createNeighbours: ({ createCook, createCustomer }, use) =>
    use(content => createNeighbours({ createCook, createCustomer }, content)),
});
