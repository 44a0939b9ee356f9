import type {ReactElement, ReactNode} from 'react';
import type {SimulatorSettings} from '../phone/settings';
import {usePhone} from './PhoneContext';

export type Options<Value> = [value: Value, label: string][];

export function Section(props: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section aria-label={props.title}>
      <h2>{props.title}</h2>
      {props.children}
    </section>
  );
}

export function Choice<const Value>(props: {
  label: string;
  options: Options<Value>;
  value: Value;
  onChange(value: Value): void;
}): ReactElement {
  return (
    <div className="row" role="group" aria-label={props.label}>
      <span>{props.label}</span>
      <div className="choice">
        {props.options.map(([value, label]) => (
          <button
            key={label}
            aria-pressed={value === props.value}
            onClick={() => props.onChange(value)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}

/** A choice that reads and writes the simulator setting `name`. */
export function SettingChoice<Name extends keyof SimulatorSettings>(props: {
  label: string;
  name: Name;
  options: Options<SimulatorSettings[Name]>;
}): ReactElement {
  const {settings, simulator} = usePhone();
  return (
    <Choice
      label={props.label}
      options={props.options}
      value={settings[props.name]}
      onChange={value => simulator.updateSettings({[props.name]: value})}
    />
  );
}

export function FileButton(props: {
  label: string;
  accept: string;
  onFile(file: File): void;
}): ReactElement {
  return (
    <label className="button">
      {props.label}
      <input
        type="file"
        accept={props.accept}
        onChange={({target}) => {
          Array.from(target.files ?? []).forEach(props.onFile);
          // Choosing the same file again fires no change event otherwise.
          target.value = '';
        }}
      />
    </label>
  );
}
