import { Field, SegmentedControl, TextField } from '@tiledrop/ui';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ACTION_ICONS, TILE_SYMBOLS } from '../../components/tileSymbols';
import {
  findLastEmoji,
  getActionType,
  type TileDraft,
} from '../../models/tile';
import { GlyphPicker } from './GlyphPicker';

const ICON_TYPES = ['symbol', 'emoji'] as const;
const DEFAULT_SYMBOL = 'default';
const SUGGESTED_EMOJIS =
  '🧾 📁 🌴 📷 🎓 🏠 💼 ⭐ ❤️ 🎵 🎬 🎨 📚 📝 📦 📌 💰 🛒 ✈️ 🚗 🍳 🐾 🩺 🔒 💡 🚀 🔗 🎁'.split(
    ' '
  );

export function IconField({ control }: { control: Control<TileDraft> }) {
  const { t } = useTranslation();
  const [kind, steps] = useWatch({ control, name: ['kind', 'steps'] });
  const { field: symbolField } = useController({ control, name: 'iconSymbol' });
  const { field: emojiField } = useController({ control, name: 'iconEmoji' });
  const emoji = emojiField.value;
  const [iconType, setIconType] = useState(emoji ? 'emoji' : 'symbol');
  const [typedText, setTypedText] = useState('');

  const symbolOptions = [
    {
      value: DEFAULT_SYMBOL,
      label: t('editor.icon.default'),
      icon:
        kind === 'directory' ? Folder : ACTION_ICONS[getActionType({ steps })],
    },
    ...TILE_SYMBOLS.map(({ name, icon }) => ({
      value: name,
      label: t(`grid.symbols.${name}`),
      icon,
    })),
  ];
  const emojis = new Set(
    emoji ? [...SUGGESTED_EMOJIS, emoji] : SUGGESTED_EMOJIS
  );

  function selectSymbol(name: string) {
    symbolField.onChange(name === DEFAULT_SYMBOL ? null : name);
    emojiField.onChange(null);
  }

  function selectEmoji(selectedEmoji: string) {
    symbolField.onChange(null);
    emojiField.onChange(selectedEmoji);
  }

  function changeTypedText(text: string) {
    const typedEmoji = findLastEmoji(text);
    setTypedText(typedEmoji ?? text);
    if (typedEmoji) selectEmoji(typedEmoji);
  }

  return (
    <Field label={t('editor.icon.label')}>
      <SegmentedControl
        label={t('editor.icon.label')}
        options={ICON_TYPES.map((value) => ({
          value,
          label: t(`editor.icon.${value}`),
        }))}
        value={iconType}
        onChange={setIconType}
      />
      {iconType === 'symbol' ? (
        <GlyphPicker
          label={t('editor.icon.symbol')}
          expandLabel={t('editor.icon.moreSymbols')}
          options={symbolOptions}
          value={emoji ? null : (symbolField.value ?? DEFAULT_SYMBOL)}
          onChange={selectSymbol}
        />
      ) : (
        <GlyphPicker
          label={t('editor.icon.emoji')}
          expandLabel={t('editor.icon.moreEmojis')}
          options={[...emojis].map((value) => ({ value, label: value }))}
          value={emoji}
          onChange={selectEmoji}
        >
          <TextField
            label={t('editor.icon.anyEmoji')}
            placeholder={t('editor.icon.anyEmoji')}
            isLabelHidden
            value={typedText}
            onChangeText={changeTypedText}
            error={
              typedText && !findLastEmoji(typedText)
                ? t('validation.emoji')
                : undefined
            }
          />
        </GlyphPicker>
      )}
    </Field>
  );
}
