import type {ReactElement} from 'react';
import {readFileContent} from '../../../fakes/cacheFile';
import {FileButton, Section} from '../controls';
import {usePhone} from '../PhoneContext';

export function CameraSection(): ReactElement {
  const {camera} = usePhone().platform;
  return (
    <Section title="Camera">
      <div className="row">
        <span>Viewfinder</span>
        <FileButton
          label="Choose an image"
          accept="image/*"
          onFile={async file => camera.setImage(await readFileContent(file))}
        />
      </div>
      <form
        className="row"
        action={form => camera.emitBarcode(String(form.get('digits')))}>
        <span>Barcode</span>
        <input
          name="digits"
          aria-label="Barcode digits"
          placeholder="8 to 13 digits"
          pattern="\d{8,13}"
          required
        />
        <button>Scan</button>
      </form>
    </Section>
  );
}
