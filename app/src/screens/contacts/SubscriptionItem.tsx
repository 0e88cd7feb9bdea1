import { CHANNEL_NAMES, endpoints, type FlowSubscription } from '@live-chat-crm/contract';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BadgedTitle } from '../../components/BadgedTitle';
import { ChannelDisc } from '../../components/ChannelDisc';
import { useAttempt } from '../../hooks/useAttempt';
import { useNow } from '../../hooks/useNow';
import { nextMidnight } from '../../lib/time';
import { call, useFlows } from '../../store';
import { radii, space, themedStyles, TONES, usePalette } from '../../theme';
import { Badge, Button, confirm, Notice, Text } from '../../ui';
import { StepLine } from '../flows/StepLine';
import { holdText, progressText, shareDone } from './subscriptionWording';

const STATES = {
  running: { title: 'Running', tone: 'accent' },
  held: { title: 'Held', tone: 'warning' },
  finished: { title: 'Finished', tone: 'success' },
} as const;

async function unsubscribe({ contactId, flowId, flowName, state }: FlowSubscription): Promise<void> {
  const question = {
    title: `Stop “${flowName}”?`,
    message: 'Nothing more is sent. Subscribing again starts from the first step.',
    confirmTitle: 'Unsubscribe',
    destructive: true,
  };
  if (state === 'finished' || (await confirm(question))) {
    await call(endpoints.unsubscribe, { params: { id: contactId, flowId } });
  }
}

export function SubscriptionItem({ subscription }: { subscription: FlowSubscription }): ReactElement {
  const { contactId, flowId, state, channelType, holdReason, stepNumber, nextStepAt } = subscription;
  const styles = useStyles();
  const colors = usePalette();
  const { attempt, busy } = useAttempt();
  const flow = useFlows().find(({ id }) => id === flowId);
  const name = flow?.name ?? subscription.flowName;
  const finished = state === 'finished';
  const nextStep = finished ? undefined : flow?.steps[stepNumber - 1];
  const hasSent = flow?.steps.slice(0, stepNumber - 1).some(({ type }) => type === 'send');
  const hold = holdText(subscription);
  // "Tomorrow" becomes "today" at midnight, and "due now" at the step's time.
  const now = useNow(nextMidnight(useNow(nextStepAt)));
  const fill = {
    width: `${shareDone(subscription) * 100}%`,
    backgroundColor: colors[TONES[STATES[state].tone].ink],
  } as const;

  return (
    <View style={styles.item}>
      <BadgedTitle title={name} badge={<Badge {...STATES[state]} />} />
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, fill]} />
      </View>
      <Text variant="preview" weight="600">
        {progressText(subscription, now)}
      </Text>
      {nextStep && <StepLine step={nextStep} lines={2} />}
      {hold ? <Notice icon={CirclePause} message={hold} /> : null}
      <View style={[styles.line, styles.footer]}>
        <View style={[styles.line, styles.channel]}>
          {channelType && <ChannelDisc type={channelType} size={18} />}
          <Text variant="hint" color="faintText">
            {channelType
              ? CHANNEL_NAMES[channelType]
              : !finished && holdReason !== 'noChannel' && (hasSent ? 'In a teammate’s chat' : 'In their latest chat')}
          </Text>
        </View>
        {finished && flow?.active && (
          <Button
            title="Restart"
            label={`Restart ${name}`}
            icon={RotateCcw}
            variant="soft"
            size="small"
            deliberate
            disabled={busy}
            onPress={() => attempt(() => call(endpoints.restartSubscription, { params: { id: contactId, flowId } }))}
          />
        )}
        <Button
          title={finished ? 'Remove' : 'Unsubscribe'}
          label={finished ? `Remove ${name}` : `Unsubscribe from ${name}`}
          variant="secondary"
          size="small"
          disabled={busy}
          onPress={() => attempt(() => unsubscribe({ ...subscription, flowName: name }))}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  item: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.field,
  },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  channel: { flexGrow: 1 },
  footer: { flexWrap: 'wrap', justifyContent: 'flex-end', marginVertical: -5 },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.inset },
  fill: { height: 4, borderRadius: radii.pill },
}));
