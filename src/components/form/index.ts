export { DiscardChangesDialog } from './DiscardChangesDialog';
export {
  integerField,
  moneyField,
  optionalMoneyField,
  optionalText,
  phoneField,
  requiredText,
} from './fields';
export { useForm, type Form, type FormOptions } from './useForm';
