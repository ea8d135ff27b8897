import type { MenuDish, OwnKitchen } from '@api/endpoints/menu';
import { i18n, type Formatters } from '@app/i18n';
import { formatMoney } from '@utils/money';

import { formatServingHours } from './servingHours';

const ZERO_WIDTH_SPACE = '\u200B';
const FORMAT_MARKS = /[*_~`]/g;
const LINK_SEPARATORS = /[.:@](?=\S)/g;

/**
 * WhatsApp has no escape character. Zero-width spaces separate each format mark from its word
 * and split each address, and the text looks the same.
 */
export function escapeChatText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(LINK_SEPARATORS, `$&${ZERO_WIDTH_SPACE}`)
    .replace(FORMAT_MARKS, `${ZERO_WIDTH_SPACE}$&${ZERO_WIDTH_SPACE}`);
}

// Every line starts with our own symbol, because a leading ">", "-" or "1." is markup too.
function buildDishLines({ title, priceMxn, choiceGroups }: MenuDish): string[] {
  return [
    `• ${escapeChatText(title)} — ${formatMoney(priceMxn)}`,
    ...choiceGroups.map(
      ({ name, options }) => `   ◦ ${escapeChatText(`${name}: ${options.join(' / ')}`)}`,
    ),
  ];
}

function describeDelivery({ defaultDeliveryMxn }: OwnKitchen): string {
  return defaultDeliveryMxn === 0
    ? i18n.t('menu:share.freeDelivery')
    : i18n.t('menu:share.delivery', { cost: formatMoney(defaultDeliveryMxn) });
}

export function buildShareText(
  kitchen: OwnKitchen,
  dishes: MenuDish[],
  format: Formatters,
): string {
  const servingHours = formatServingHours(kitchen, format);
  const paragraphs = [
    [`🍲 *${i18n.t('menu:share.heading')}* · ${escapeChatText(kitchen.name)}`],
    dishes.flatMap(buildDishLines),
    [
      ...(servingHours ? [`🕐 ${servingHours}`] : []),
      ...(kitchen.offersDelivery ? [`🛵 ${describeDelivery(kitchen)}`] : []),
    ],
    [i18n.t('menu:share.link'), kitchen.menuUrl],
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
