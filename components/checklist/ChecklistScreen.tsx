import { useFocusEffect } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { OutageNotice } from '@/components/access/OutageNotice';
import { SearchBar } from '@/components/layout/JobBars';
import { Screen } from '@/components/layout/Screen';
import { TellMeButton } from '@/components/pick/TellMeButton';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { NotifyMeButton } from '@/components/watch/NotifyMeButton';
import { useApp } from '@/lib/hooks/useApp';
import { useLostParam } from '@/lib/hooks/useLostParam';
import { useParam } from '@/lib/hooks/useParam';
import { isWanted } from '@/lib/services/watch/target';
import { FINDING_RULE } from '@/lib/wording/signal';

import { Step } from './Step';

export function ChecklistScreen(): ReactNode {
  const { openChecklist } = useApp();
  const savedDeviceId = useParam('saved');
  const lost = useLostParam();
  const isForWanted = useParam('about') === 'wanted';
  const checklist = useMemo(
    () => openChecklist({ savedDeviceId, lost, isForWanted }),
    [openChecklist, savedDeviceId, lost, isForWanted],
  );
  useFocusEffect(checklist.listen);
  const { name, target, blocker, outcome, steps, lastResort } = useStore(checklist.store);
  return (
    <Screen
      title="Checklist"
      subtitle={
        name !== null && (
          <Text variant="muted" numberOfLines={1} className="max-w-full text-xs">
            {name}
          </Text>
        )
      }
      footer={
        <>
          <SearchBar />
          {isWanted(target) ? (
            <TellMeButton wanted={target} />
          ) : (
            <NotifyMeButton device={target} label="Notify me when it shows up" />
          )}
        </>
      }
    >
      <OutageNotice reason={blocker} />
      {outcome && <Notice icon={Radar} title={outcome.title} text={outcome.body} />}
      <Text variant="muted">{FINDING_RULE}</Text>
      {steps.map((step, index) => (
        <Step
          key={step.id}
          step={step}
          isLikeliest={index === 0}
          onTick={(isTicked) => checklist.tick(step.id, isTicked)}
        />
      ))}
      <Card title="If it stays silent" className="gap-2 bg-muted">
        {lastResort.map((advice) => (
          <Text key={advice} variant="small">
            {advice}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
