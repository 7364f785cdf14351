import {useState, type ComponentType} from 'react';
import type {
  ChoiceField,
  Field,
  FoldField,
  StepperField,
  ToggleField,
} from './fields';

export interface FoldProps {
  label: string;
  open: boolean;
  onPress(): void;
}

interface Controls {
  Toggle: ComponentType<ToggleField>;
  Choice: ComponentType<ChoiceField>;
  Stepper: ComponentType<{field: StepperField; attempts: number}>;
  Fold: ComponentType<FoldProps>;
}

interface Props {
  fields: Field[];
  /** Counts the tries to submit; each one brings a field's error into view. */
  attempts?: number;
}

/** Makes the component that draws fields with one device's controls. */
export function fieldList({Toggle, Choice, Stepper, Fold}: Controls) {
  function Folded({label, fields}: FoldField) {
    const [open, setOpen] = useState(false);
    if (fields.length === 0) return null;
    return (
      <>
        <Fold label={label} open={open} onPress={() => setOpen(!open)} />
        {open && <Fields fields={fields} />}
      </>
    );
  }

  function Fields({fields, attempts = 0}: Props) {
    return fields.map(field => {
      switch (field.kind) {
        case 'toggle':
          return <Toggle key={field.label} {...field} />;
        case 'choice':
          return <Choice key={field.label} {...field} />;
        case 'stepper':
          return (
            <Stepper key={field.label} field={field} attempts={attempts} />
          );
        case 'fold':
          return <Folded key={field.label} {...field} />;
      }
    });
  }
  return Fields;
}
