import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from './screen';
import { BackButton, ScreenHeader } from './screen-header';
import { useAnnouncement } from './use-announcement';
import type { StepProgress } from './use-steps';

interface StepScreenProps {
  progress: StepProgress;
  title: string;
  subtitle: string;
  footer: ReactNode;
}

/** One question, under a segmented progress bar. */
export function StepScreen({
  progress: { position, count, back },
  title,
  subtitle,
  footer,
  children,
}: PropsWithChildren<StepScreenProps>): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Screen footer={footer}>
      <View className="flex-row items-center gap-4">
        <BackButton onPress={back} />
        <View
          accessible
          role="progressbar"
          aria-label={t('step', { position, total: count })}
          className="flex-1 flex-row gap-1.5"
        >
          {Array.from({ length: count }, (_, index) => (
            <View
              key={index}
              className={`h-1 flex-1 rounded-full ${index < position ? 'bg-accent' : 'bg-line'}`}
            />
          ))}
        </View>
      </View>
      <ScreenHeader title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}
