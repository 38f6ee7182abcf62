import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { simulator } from '../preview/preview-simulator';
import { type PreviewState, previewStateSchema } from '../preview/preview-state';

type KeyOfType<Value> = {
  [Key in keyof PreviewState]: PreviewState[Key] extends Value ? Key : never;
}[keyof PreviewState];

export const INPUT_CLASS =
  'h-8 w-40 rounded-[8px] border border-border bg-surface-muted px-2 text-text-primary';
export const BUTTON_CLASS =
  'h-8 rounded-[8px] border border-border bg-surface-muted px-3 font-display text-primary hover:border-primary';

export function usePreviewValue<Key extends keyof PreviewState>(key: Key): PreviewState[Key] {
  return useStore(simulator.device, (state) => state[key]);
}

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section className="mb-3 flex break-inside-avoid flex-col gap-1.5 rounded-md border border-border bg-surface p-4">
      <h2 className="mb-1 font-display text-label uppercase tracking-widest text-primary">
        {title}
      </h2>
      {children}
    </section>
  );
}

export function FieldRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <label className="flex min-h-8 items-center justify-between gap-3">
      <span className="flex-1">{label}</span>
      {children}
    </label>
  );
}

/** "servicesDisabled" becomes "services disabled". */
function formatOption(option: unknown): string {
  return String(option ?? 'none').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

interface SelectFieldProps<Key extends keyof PreviewState> {
  label: string;
  name: Key;
  /** The default is the values of the field's enum schema. */
  options?: readonly PreviewState[Key][];
}

export function SelectField<Key extends keyof PreviewState>({
  label,
  name,
  options,
}: SelectFieldProps<Key>): ReactElement {
  const value = usePreviewValue(name);
  const schema = previewStateSchema.shape[name];
  const values: readonly unknown[] = options ?? ('options' in schema ? schema.options : []);
  return (
    <FieldRow label={label}>
      <select
        className={INPUT_CLASS}
        value={values.indexOf(value)}
        onChange={({ target }) =>
          simulator.device.setState({ [name]: values[Number(target.value)] })
        }
      >
        {values.map((option, index) => (
          <option key={index} value={index}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </FieldRow>
  );
}

interface SliderFieldProps {
  label: string;
  name: KeyOfType<number | null>;
  min: number;
  max: number;
  step?: number;
  unit?: string;
}

export function SliderField({
  label,
  name,
  unit = '°',
  step = 1,
  ...range
}: SliderFieldProps): ReactElement {
  const value = usePreviewValue(name) ?? 0;
  return (
    <FieldRow label={label}>
      <span className="font-display text-text-primary">{`${Number(value.toFixed(1))}${unit}`}</span>
      <input
        type="range"
        className="w-40 accent-primary"
        aria-label={label}
        value={value}
        step={step}
        {...range}
        onChange={({ target }) => simulator.device.setState({ [name]: target.valueAsNumber })}
      />
    </FieldRow>
  );
}

export function CheckboxField({
  label,
  name,
}: {
  label: string;
  name: KeyOfType<boolean>;
}): ReactElement {
  return (
    <FieldRow label={label}>
      <input
        type="checkbox"
        className="size-4 accent-primary"
        checked={usePreviewValue(name)}
        onChange={({ target }) => simulator.device.setState({ [name]: target.checked })}
      />
    </FieldRow>
  );
}
