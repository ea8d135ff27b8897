import { z } from 'zod';

import type { Schemas } from '@api/types';
import { i18n } from '@app/i18n';
import { countCharacters } from '@utils/text';

export const MAX_GROUP_COUNT = 3;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 8;
const MAX_TEXT_LENGTH = 40;

export interface ChoiceGroupValues {
  name: string;
  /** Blank options are dropped on submission. */
  options: string[];
  defaultIndex: number;
}

function cleanText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Ignores case, accents and spacing, as the server does. */
function foldText(text: string): string {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return unaccentedText.trim().replace(/\s+/g, ' ').toLowerCase();
}

function buildGroupInput(group: ChoiceGroupValues): Schemas['ChoiceGroupInput'] {
  const options = group.options.map(cleanText);
  return {
    name: cleanText(group.name),
    options: options.filter(option => option !== ''),
    defaultOption: options[group.defaultIndex] ?? '',
  };
}

export function hasGroupNamed(groups: ChoiceGroupValues[], name: string): boolean {
  return groups.some(group => foldText(group.name) === foldText(name));
}

export function getGroupError(
  group: ChoiceGroupValues,
  precedingGroups: ChoiceGroupValues[],
): string | undefined {
  const { name, options, defaultOption } = buildGroupInput(group);
  if (name === '') return i18n.t('menu:choices.errors.nameRequired');
  if (hasGroupNamed(precedingGroups, name)) return i18n.t('menu:choices.errors.nameRepeated');
  if ([name, ...options].some(text => countCharacters(text) > MAX_TEXT_LENGTH)) {
    return i18n.t('validation.tooLong', { max: MAX_TEXT_LENGTH });
  }
  if (options.length < MIN_OPTION_COUNT) return i18n.t('menu:choices.errors.tooFewOptions');
  if (new Set(options.map(foldText)).size < options.length) {
    return i18n.t('menu:choices.errors.optionRepeated');
  }
  return defaultOption === '' ? i18n.t('menu:choices.errors.defaultBlank') : undefined;
}

export function removeOption(group: ChoiceGroupValues, optionIndex: number): ChoiceGroupValues {
  const { defaultIndex } = group;
  const shiftedIndex = defaultIndex > optionIndex ? defaultIndex - 1 : defaultIndex;
  return {
    ...group,
    options: group.options.filter((_option, index) => index !== optionIndex),
    defaultIndex: defaultIndex === optionIndex ? 0 : shiftedIndex,
  };
}

export function buildGroupValues(group: Schemas['ChoiceGroup']): ChoiceGroupValues {
  const { name, options, defaultOption } = group;
  return { name, options, defaultIndex: options.indexOf(defaultOption) };
}

export const choiceGroupsField = z
  .array(z.object({ name: z.string(), options: z.array(z.string()), defaultIndex: z.number() }))
  .refine(groups => !groups.some((group, index) => getGroupError(group, groups.slice(0, index))), {
    error: () => i18n.t('validation.checkFields'),
  })
  .transform(groups => groups.map(buildGroupInput));
