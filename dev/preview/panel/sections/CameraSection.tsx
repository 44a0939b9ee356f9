import type {ReactElement} from 'react';
import {readFileContent} from '../../../fakes/cacheFile';
import {UNKNOWN_BARCODE} from '../../../seed/menu';
import {DEMO_PRODUCTS} from '../../../seed/products';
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
      <div className="row">
        <span>Demo product</span>
        <select
          aria-label="Scan a demo product"
          value=""
          onChange={({target}) => camera.emitBarcode(target.value)}>
          <option value="">Scan…</option>
          {DEMO_PRODUCTS.map(({barcode, name}) => (
            <option key={barcode} value={barcode}>
              {name}
            </option>
          ))}
          <option value={UNKNOWN_BARCODE}>An unknown code</option>
        </select>
      </div>
      <div className="row">
        <span>Failure</span>
        <button onClick={() => camera.emitError()}>Stop the camera</button>
      </div>
    </Section>
  );
}
