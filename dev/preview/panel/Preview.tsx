import {type ReactElement, useEffect, useState} from 'react';
import {PHONE_PATH} from '../paths';
import {PHONE_READY_EVENT, type PhoneHandle} from '../phone/phoneHandle';
import {Choice} from './controls';
import {PhoneContext} from './PhoneContext';
import {SECTIONS} from './sections';

const SCREEN_SIZES = {
  320: {width: 320, height: 640},
  390: {width: 390, height: 844},
  430: {width: 430, height: 932},
};

/** An iframe gives the app a window of the phone's size, which also confines its modals. */
export function Preview(): ReactElement {
  const [phone, setPhone] = useState<PhoneHandle | null>(null);
  const [width, setWidth] = useState<keyof typeof SCREEN_SIZES>(390);
  const [colorScheme, setColorScheme] = useState<'light' | 'dark'>('light');

  useEffect(() => {
    const onReady = (event: CustomEvent<PhoneHandle>) => setPhone(event.detail);
    window.addEventListener(PHONE_READY_EVENT, onReady);
    return () => window.removeEventListener(PHONE_READY_EVENT, onReady);
  }, []);

  return (
    <main>
      <iframe
        name="phone"
        title="Chainring"
        src={PHONE_PATH}
        style={{...SCREEN_SIZES[width], colorScheme}}
      />
      <aside>
        <header>
          <h1>Chainring preview</h1>
          <Choice
            label="Width"
            options={[
              [320, '320'],
              [390, '390'],
              [430, '430'],
            ]}
            value={width}
            onChange={setWidth}
          />
          <Choice
            label="System"
            options={[
              ['light', 'Light'],
              ['dark', 'Dark'],
            ]}
            value={colorScheme}
            onChange={setColorScheme}
          />
        </header>
        {phone === null ? (
          <p className="hint">Starting the app…</p>
        ) : (
          <PhoneContext value={phone}>
            <div className="sections">
              {SECTIONS.map((Section, index) => (
                <Section key={index} />
              ))}
            </div>
          </PhoneContext>
        )}
      </aside>
    </main>
  );
}
