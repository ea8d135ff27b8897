import { i18n } from '@app/i18n';
import { createFormatters } from '@app/i18n/formatters';

import { buildMenuDish, buildOwnKitchen } from '../../../dev/api/builders/menu';
import { buildShareText, escapeChatText } from './shareText';

const format = createFormatters('es');

function getVisibleText(text) {
  return text.replaceAll('\u200B', '');
}

beforeAll(() => i18n.changeLanguage('es'));

test('lists the dishes, their choices, the hours, the delivery cost and the link', () => {
  const kitchen = buildOwnKitchen({ opensAt: '13:00', closesAt: '17:30' });
  const soup = { name: 'Sopa', options: ['Fideo', 'Consomé'], defaultOption: 'Fideo' };
  const dishes = [
    buildMenuDish({ choiceGroups: [soup] }),
    buildMenuDish({ title: 'Tinga', priceMxn: 72.5 }),
  ];

  expect(buildShareText(kitchen, dishes, format).split('\n')).toEqual([
    '🍲 *Menú de hoy* · Cocina de Ana',
    '',
    '• Mole poblano — $80',
    '   ◦ Sopa: Fideo / Consomé',
    '• Tinga — $72.50',
    '',
    expect.stringMatching(/^🕐 De 1:00\sp\.\s?m\. a 5:30\sp\.\s?m\.$/),
    '🛵 Pasa por tu pedido o te lo llevo por $25',
    '',
    'Mira las fotos y pide aquí:',
    kitchen.menuUrl,
  ]);
});

test('leaves no empty paragraph for a kitchen without hours or delivery', () => {
  const kitchen = buildOwnKitchen({ offersDelivery: false });

  expect(buildShareText(kitchen, [buildMenuDish()], format)).toContain('$80\n\nMira las fotos');
});

test.each([
  '*Mole* _verde_ ~hoy~ `ya`',
  'Tacos https://tacos.example/a?b=1&c=%20#d',
  '<b>Tinga</b> & "arroz" {{cost}} $& $t(title)',
])('keeps the appearance of the title %s', title => {
  const text = buildShareText(buildOwnKitchen(), [buildMenuDish({ title })], format);

  expect(getVisibleText(text)).toContain(`• ${title} — $80`);
});

test('separates every format mark from the characters beside it', () => {
  expect(escapeChatText('*a* _b_ ~c~ `d`')).not.toMatch(/[^\u200B][*_~`]|[*_~`][^\u200B]/);
});

test.each(['https://tacos.example', 'www.tacos.example', 'ana@tacos.example'])(
  'splits the address %s',
  address => {
    expect(escapeChatText(address)).not.toMatch(/:\/\/|\w[.@]\w/);
  },
);

test('keeps a title on one line', () => {
  expect(escapeChatText('Mole\n> cita')).toBe('Mole > cita');
});
