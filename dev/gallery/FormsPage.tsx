import {
  Button,
  ButtonRow,
  ChipGroup,
  ColorSwatches,
  Field,
  FormScreen,
  GlyphGrid,
  Notice,
  PickerField,
  SearchField,
  SegmentedControl,
  Slider,
  TextField,
  tileColors,
} from '@tiledrop/ui';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';

import { createOptions, useSamplePress, type PageProps } from './page';

const colorOptions = Object.entries(tileColors).map(([label, value]) => ({
  label,
  value,
}));
const glyphOptions = [
  { value: 'folder', label: 'Folder symbol', icon: Folder },
  ...createOptions(['🧾', '📁', '🌴', '📷', '🎓', '🏠', '💼']),
];

export function FormsPage({ header }: PageProps) {
  const onPress = useSamplePress();
  const [label, setLabel] = useState('Receipts');
  const [color, setColor] = useState<string>(tileColors.red);
  const [glyph, setGlyph] = useState('🧾');
  const [mode, setMode] = useState('Copy');
  const [format, setFormat] = useState('JPEG');
  const [quality, setQuality] = useState(85);
  const [password, setPassword] = useState('');
  const [privateKey, setPrivateKey] = useState('');
  const [query, setQuery] = useState('');

  const footer = (
    <>
      <Notice
        tone="success"
        message="Connected. Test file uploaded and removed."
      />
      <ButtonRow>
        <Button variant="tonal" label="Test connection" onPress={onPress} />
        <Button label="Save" onPress={onPress} />
      </ButtonRow>
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <TextField
        label="Label"
        value={label}
        onChangeText={setLabel}
        characterLimit={30}
      />
      <Field label="Colour">
        <ColorSwatches
          label="Colour"
          options={colorOptions}
          value={color}
          onChange={setColor}
        />
      </Field>
      <Field label="Icon">
        <GlyphGrid
          label="Icon"
          options={glyphOptions}
          value={glyph}
          onChange={setGlyph}
        />
      </Field>
      <SegmentedControl
        label="Mode"
        options={createOptions(['Copy', 'Move'])}
        value={mode}
        onChange={setMode}
      />
      <PickerField
        label="Folder"
        icon={Folder}
        value="Documents › Receipts"
        actionLabel="Change"
        onPress={onPress}
      />
      <ChipGroup
        label="Format"
        options={createOptions(['PNG', 'JPEG', 'WebP', 'TIFF', 'HEIC'])}
        value={format}
        onChange={setFormat}
      />
      <Slider
        label="Quality"
        min={1}
        max={100}
        value={quality}
        onChange={setQuality}
      />
      <TextField
        label="Password"
        isSecure
        value={password}
        onChangeText={setPassword}
        error={password ? undefined : 'Enter the password'}
      />
      <TextField
        label="Private key"
        multiline
        hint="OpenSSH or PEM format"
        value={privateKey}
        onChangeText={setPrivateKey}
      />
      <SearchField label="Search apps" value={query} onChangeText={setQuery} />
    </FormScreen>
  );
}
