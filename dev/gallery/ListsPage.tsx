import {
  ActionIcon,
  CardList,
  CheckboxRow,
  IconButton,
  KeyCaps,
  ListRow,
  RadioRow,
  Screen,
  SectionHeader,
  Tag,
  tileColors,
} from '@tiledrop/ui';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Server from 'lucide-react-native/icons/server';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { useSamplePress, type PageProps } from './page';

export function ListsPage({ header }: PageProps) {
  const onPress = useSamplePress();
  const [preset, setPreset] = useState('800 × 600');
  const [isChecked, setIsChecked] = useState(true);

  return (
    <Screen header={header}>
      <CardList backgroundColor="accentSurface">
        <ListRow
          icon={Sparkles}
          iconColor="accent"
          title="Subscribe…"
          subtitle="Try Tiledrop Pro free for 14 days"
          onPress={onPress}
        />
      </CardList>
      <SectionHeader title="Rows" />
      <CardList>
        <ListRow
          icon={LayoutGrid}
          title="Manage grids"
          value="3"
          onPress={onPress}
        />
        <ListRow
          leading={
            <ActionIcon color={tileColors.green} icon={Server} size={40} />
          }
          title="SFTP"
          subtitle="Upload to your own server"
          trailing={<Tag label="Pro" />}
          onPress={onPress}
        />
        <ListRow
          title="Work"
          subtitle="14 tiles · 4 stashed"
          trailing={<KeyCaps keys={['Ctrl 1']} />}
          actions={
            <IconButton
              icon={EllipsisVertical}
              label="More"
              onPress={onPress}
            />
          }
        />
        <ListRow
          title="Shorten"
          trailing={<KeyCaps keys={['Ctrl', 'Alt', 'Meta', 'S']} />}
        />
      </CardList>
      <SectionHeader title="Options" />
      <CardList>
        {['800 × 600', '1280 × 720'].map((name) => (
          <RadioRow
            key={name}
            title={name}
            isSelected={name === preset}
            onPress={() => setPreset(name)}
          />
        ))}
        <CheckboxRow
          title="Keep proportions"
          subtitle="Fit the image inside this size"
          isChecked={isChecked}
          onChange={setIsChecked}
        />
      </CardList>
    </Screen>
  );
}
