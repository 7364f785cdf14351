import {zodResolver} from '@hookform/resolvers/zod';
import {t} from 'i18next';
import {useController, useForm, useWatch, type Resolver} from 'react-hook-form';
import {choiceField} from '../../components/form/fields';
import {matchFormSchema, type MatchForm} from '../../models/matchForm';
import type {Rules} from '../../models/rules';
import type {Sport} from '../../models/sport';
import {presetField, ruleFields} from './ruleFields';

/** The form always holds whole rules, though the schema would fill in missing ones. */
const resolver = zodResolver(matchFormSchema) as Resolver<MatchForm>;

/** The rule fields that Match setup and the mid-match editor have in common. */
export function useMatchForm(
  sport: Sport,
  defaultValues: MatchForm,
  servers: readonly MatchForm['firstServerChoice'][],
) {
  const form = useForm({resolver, defaultValues, mode: 'onChange'});
  const rules = useWatch({control: form.control, name: 'rules'});
  const {field: server} = useController({
    control: form.control,
    name: 'firstServerChoice',
  });

  const draft = {
    sport,
    rules,
    // A controller's onChange would take the rules, which have a `target`, for a DOM event.
    change: (changes: Partial<Rules>) =>
      form.setValue('rules', {...rules, ...changes}, {shouldValidate: true}),
    capError: form.formState.errors.rules?.cap && t('errors.capTooLow'),
  };

  return {
    form,
    rules,
    firstServerChoice: server.value,
    fields: {
      preset: presetField(draft),
      firstServer: choiceField(
        t('setup.firstServer'),
        server.value,
        servers.map(value => [value, t(`side.${value}`)]),
        server.onChange,
      ),
      ruleFields: ruleFields(draft),
    },
  };
}
