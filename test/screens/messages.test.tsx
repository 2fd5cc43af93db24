import { saveTemplate } from '@/rules/message/templates';
import { allRows } from '@/rules/salon/queries';

import { renderApp, screen, tap, type } from '../support/renderApp';
import { createSalon, NOW } from '../support/salon';
import { addVisitor } from '../support/visits';

const CUSTOM_TEMPLATE = { title: 'Parking', body: 'Park behind at {time}' };

async function renderRoute(url) {
  const fixture = createSalon();
  addVisitor(fixture, { name: 'Ana $&', phone: '010-1234-5678' }, [30]);
  fixture.run(saveTemplate, CUSTOM_TEMPLATE);
  const { services, stored } = await renderApp({ salon: fixture.salon, url });
  return {
    sharing: services.sharing,
    getLastMessagedAt: async () => allRows((await stored()).clients)[0].lastMessagedAt,
    getStoredTemplates: async () => allRows((await stored()).templates),
  };
}

async function renderComposer() {
  const app = await renderRoute('/follow-ups');
  await tap('Message Ana $&');
  return app;
}

describe('the composer', () => {
  test('inserts the client name literally', async () => {
    const { sharing } = await renderComposer();
    await tap('Share');
    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Hi Ana $&!'));
  });

  test.each([
    ['opened', NOW],
    ['cancelled', undefined],
    ['unavailable', undefined],
  ])('after SMS result "%s", lastMessagedAt is %s', async (smsResult, expected) => {
    const { sharing, getLastMessagedAt } = await renderComposer();
    sharing.composeSms.mockResolvedValue(smsResult);
    await tap('Send SMS');
    expect(await getLastMessagedAt()).toBe(expected);
  });

  test('asks for confirmation before a template replaces edited text', async () => {
    await renderComposer();
    await type('Message text', 'My own words');
    await tap('Parking', 'radio');
    await tap('Keep editing');
    expect(screen.getByDisplayValue('My own words')).toBeOnTheScreen();
  });

  test('rejects text with an unresolved placeholder', async () => {
    const { sharing } = await renderComposer();
    await tap('Parking', 'radio');
    await tap('Send SMS');
    expect(screen.getByText(/no booking to fill in \{time\}/)).toBeOnTheScreen();
    expect(sharing.composeSms).not.toHaveBeenCalled();
  });
});

describe('the template editor', () => {
  test('saves a new template', async () => {
    const { getStoredTemplates } = await renderRoute('/templates');
    await tap('New template');
    await type('Template name', 'Holiday');
    await type('Message text', 'Away next week, ');
    await tap('Insert Name');
    await tap('Save');
    expect(await getStoredTemplates()).toContainEqual(
      expect.objectContaining({ title: 'Holiday', body: 'Away next week, {name}' }),
    );
  });

  test('rejects an unknown placeholder', async () => {
    await renderRoute('/templates');
    await tap(/^Birthday/);
    await type('Message text', 'Cake for {nmae}');
    await tap('Save');
    expect(screen.getByText(/^\{nmae\} can’t be filled in/)).toBeOnTheScreen();
  });

  test('does not store an unmodified stock template', async () => {
    const { getStoredTemplates } = await renderRoute('/templates');
    await tap(/^Birthday/);
    await tap('Save');
    expect(await getStoredTemplates()).toMatchObject([CUSTOM_TEMPLATE]);
  });

  test('restores a deleted template on Undo', async () => {
    const { getStoredTemplates } = await renderRoute('/templates');
    await tap(/^Parking/);
    await tap('Delete');
    expect(await getStoredTemplates()).toEqual([]);
    await tap('Undo');
    expect(await getStoredTemplates()).toMatchObject([CUSTOM_TEMPLATE]);
  });
});
