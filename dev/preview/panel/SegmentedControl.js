import { useState } from 'react';

/** `options` maps each caption to the value that onChange receives. The first is the default. */
export function SegmentedControl({ label, options, onChange }) {
  const captions = Object.keys(options);
  const [selectedCaption, setSelectedCaption] = useState(captions[0]);

  function handleSelect(caption) {
    setSelectedCaption(caption);
    onChange(options[caption]);
  }

  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {captions.map(caption => (
          <button
            key={caption}
            aria-pressed={caption === selectedCaption}
            onClick={() => handleSelect(caption)}
          >
            {caption}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
