/** Hooks describe a form as fields, and each device draws them with its own controls. */
export type Field = ToggleField | ChoiceField | StepperField | FoldField;

export interface ToggleField {
  kind: 'toggle';
  label: string;
  on: boolean;
  toggle(): void;
}

export interface ChoiceField {
  kind: 'choice';
  label: string;
  options: {label: string; chosen: boolean; choose(): void}[];
}

export interface StepperField {
  kind: 'stepper';
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  error?: string;
}

/** Fields that stay out of sight until their label is tapped. */
export interface FoldField {
  kind: 'fold';
  label: string;
  fields: Field[];
}

export const toggleField = (
  label: string,
  on: boolean,
  onChange: (on: boolean) => void,
): ToggleField => ({
  kind: 'toggle',
  label,
  on,
  toggle: () => onChange(!on),
});

export const choiceField = <Value>(
  label: string,
  current: Value,
  options: (readonly [NoInfer<Value>, string])[],
  onChange: (value: Value) => void,
): ChoiceField => ({
  kind: 'choice',
  label,
  options: options.map(([value, name]) => ({
    label: name,
    chosen: value === current,
    choose: () => onChange(value),
  })),
});
