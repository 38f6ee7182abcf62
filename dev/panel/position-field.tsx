import { type ReactElement, useState } from 'react';

import { simulator } from '../preview/preview-simulator';
import { parseUrlParameters } from '../preview/url-parameters';
import { FieldRow, INPUT_CLASS, usePreviewValue } from './fields';

export function PositionField(): ReactElement {
  const { lat, lon } = usePreviewValue('position');
  const [isInvalid, setIsInvalid] = useState(false);

  function applyPosition(text: string): void {
    try {
      simulator.device.setState(parseUrlParameters(new URLSearchParams({ position: text })));
      setIsInvalid(false);
    } catch {
      setIsInvalid(true);
    }
  }

  return (
    <>
      <FieldRow label="Latitude, longitude">
        <input
          key={`${lat},${lon}`}
          className={INPUT_CLASS}
          defaultValue={`${lat.toFixed(5)}, ${lon.toFixed(5)}`}
          aria-invalid={isInvalid}
          onBlur={({ target }) => applyPosition(target.value)}
          onKeyDown={({ key, currentTarget }) =>
            key === 'Enter' && applyPosition(currentTarget.value)
          }
        />
      </FieldRow>
      {isInvalid && <p className="text-danger">Enter decimal degrees, such as 59.614, 15.083.</p>}
    </>
  );
}
