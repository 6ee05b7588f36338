import {
  Box,
  DirectoryIcon,
  EmptyState,
  tileColors,
  useContentStyle,
} from '@tiledrop/ui';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

export function DirectoryPrompt({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <EmptyState
        illustration={
          <Box flexDirection="row" alignItems="center" gap="m">
            <DirectoryIcon color={tileColors.amber} icon={Star} size={56} />
            <DirectoryIcon color={tileColors.teal} icon={Plus} size={88} />
            <DirectoryIcon color={tileColors.blue} icon={Briefcase} size={56} />
          </Box>
        }
        title={t('editor.add.directory.title')}
        message={t('editor.add.directory.message')}
        action={{ label: t('editor.add.directory.action'), onPress: onChoose }}
      />
    </ScrollView>
  );
}
