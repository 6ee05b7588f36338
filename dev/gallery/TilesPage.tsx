import {
  ActionIcon,
  Box,
  Button,
  ButtonRow,
  Card,
  CardList,
  CornerBadge,
  DashedArea,
  DirectoryIcon,
  ListRow,
  PageIndicator,
  PressableBox,
  ProgressRing,
  Screen,
  Text,
  Thumbnail,
  ThumbnailStack,
  tileColors,
} from '@tiledrop/ui';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Scaling from 'lucide-react-native/icons/scaling';

import { useSamplePress, type PageProps } from './page';

const { amber, blue, orange, pink, red, violet } = tileColors;

const tiles = [
  { label: 'Receipts', artwork: <DirectoryIcon color={red} emoji="🧾" /> },
  {
    label: 'Clients',
    artwork: <DirectoryIcon color={blue} icon={Briefcase} />,
  },
  {
    label: 'Trips',
    artwork: <DirectoryIcon color={amber} emoji="🌴" />,
    badge: <CornerBadge icon={Pencil} />,
  },
  { label: 'Mail', artwork: <ActionIcon color={blue} icon={Mail} isFilled /> },
  { label: 'Shorten link', artwork: <ActionIcon color={blue} icon={Link} /> },
  {
    label: '800 × 600',
    artwork: <ActionIcon color={orange} icon={Scaling} />,
    badge: <CornerBadge icon={Check} tone="success" />,
  },
  {
    label: 'Image link',
    artwork: <ActionIcon color={pink} icon={Image} />,
    badge: <CornerBadge count={3} />,
  },
  {
    label: 'Blog bucket',
    artwork: <ActionIcon color={violet} icon={CloudUpload} />,
    badge: <CornerBadge icon={Lock} tone="neutral" corner="bottom" />,
  },
];

function Dock() {
  const onPress = useSamplePress();
  return (
    <>
      <CardList>
        <ListRow
          leading={<ProgressRing progress={0.62} label="All tasks" />}
          title="3 running, 1 queued"
          subtitle="62% · about 20 seconds left"
          onPress={onPress}
        />
      </CardList>
      <Box flexDirection="row" gap="s">
        <Card flex={2}>
          <ThumbnailStack>
            <Thumbnail icon={Image} color={violet} size={40} />
            <Thumbnail icon={FileText} color={red} size={40} />
            <Thumbnail icon={Link} color={blue} size={40} />
          </ThumbnailStack>
        </Card>
        <DashedArea
          flex={1}
          icon={Plus}
          label="Add to Grid"
          onPress={onPress}
        />
      </Box>
      <ButtonRow>
        <Button
          variant="tonal"
          size="medium"
          icon={FilePlus}
          label="Files"
          onPress={onPress}
        />
        <Button
          variant="tonal"
          size="medium"
          icon={Image}
          label="Photos"
          onPress={onPress}
        />
        <Button
          variant="tonal"
          size="medium"
          icon={FileText}
          label="Paste"
          onPress={onPress}
        />
      </ButtonRow>
    </>
  );
}

export function TilesPage({ header }: PageProps) {
  const onPress = useSamplePress();
  return (
    <Screen header={header} footer={<Dock />}>
      <Text variant="title" marginBottom="s">
        Work
      </Text>
      <PageIndicator pageCount={3} activeIndex={0} />
      <Box flexDirection="row" flexWrap="wrap" rowGap="xl" marginTop="gutter">
        {tiles.map(({ label, artwork, badge }) => (
          <PressableBox
            key={label}
            feedback="scale"
            onPress={onPress}
            width="25%"
            alignItems="center"
            gap="xs"
          >
            <Box>
              {artwork}
              {badge}
            </Box>
            <Text
              variant="caption"
              textAlign="center"
              maxWidth="100%"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </PressableBox>
        ))}
      </Box>
    </Screen>
  );
}
