import Smartphone from 'lucide-react-native/icons/smartphone';
import { Card } from './Card';
import { SegmentedControl } from './SegmentedControl';

export const PHONE_SIZES = {
  Standard: { width: 390, height: 844 },
  Small: { width: 320, height: 568 },
};
const COLOR_SCHEMES = { Light: 'light', Dark: 'dark' };
const FONT_SCALES = { '100%': 1, '130%': 1.3, '160%': 1.6, '200%': 2 };

export function DisplayCard({ display, onPhoneSizeChange, onColorSchemeChange }) {
  return (
    <Card icon={Smartphone} title="Display">
      <div className="columns">
        <SegmentedControl
          label="System theme"
          options={COLOR_SCHEMES}
          onChange={onColorSchemeChange}
        />
        <SegmentedControl label="Phone" options={PHONE_SIZES} onChange={onPhoneSizeChange} />
      </div>
      <SegmentedControl label="Text size" options={FONT_SCALES} onChange={display.setFontScale} />
    </Card>
  );
}
