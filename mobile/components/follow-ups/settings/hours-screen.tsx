import { nextOpening } from '@crm/core/sending-window'
import { SendingRules } from '@crm/core/shapes/consent'
import moment from 'moment-timezone'
import { View } from 'react-native'
import { OwnerOnly } from '@/components/settings/owner-only'
import { Card } from '@/components/ui/card'
import { Chip, ChipRow } from '@/components/ui/chips'
import { TimeField } from '@/components/ui/date-time-field'
import { Field } from '@/components/ui/field'
import { Screen } from '@/components/ui/screen'
import { LoadedScreen } from '@/components/ui/states'
import { StatusStrip } from '@/components/ui/status-strip'
import { SubmitButton } from '@/components/ui/submit-button'
import { Switch } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import { goBack } from '@/lib/go-back'
import { useAccount } from '@/lib/use-account'
import { useBusinessTime } from '@/lib/use-business-time'
import { useForm } from '@/lib/use-form'
import { useSaveSendingRulesMutation, useSendingRulesQuery } from '@/store/api/follow-ups'
import { DAYS_FROM_MONDAY } from './rule-words'

const TITLE = 'Sending hours'

export function HoursScreen() {
  const query = useSendingRulesQuery(undefined)
  return useAccount().isOwner ? (
    <LoadedScreen title={TITLE} query={query}>
      {(rules) => <HoursForm rules={rules} />}
    </LoadedScreen>
  ) : (
    <Screen title={TITLE}>
      <OwnerOnly />
    </Screen>
  )
}

function HoursForm({ rules }: { rules: SendingRules }) {
  const { now, timezone, when, time } = useBusinessTime()
  const [save] = useSaveSendingRulesMutation()
  const form = useForm(SendingRules, {
    initial: rules,
    save: (values) => save(values).unwrap(),
    onSaved: goBack,
  })
  const days = form.field('days')
  const { data: window, error } = SendingRules.safeParse(form.values)
  const problemWith = (name: string) => error?.issues.find(({ path }) => path[0] === name)?.message
  const opening = window && nextOpening({ window, timezone }, now)
  return (
    <Screen title={TITLE} footer={<SubmitButton form={form} />}>
      <Card>
        <Text tone="muted">
          Follow-ups, reminders and text campaigns go only in these hours, and never before 8:00 AM
          or after 8:00 PM. Your own replies go at any hour.
        </Text>
        <View className="flex-row gap-2">
          <TimeField
            label="From"
            className="flex-1"
            {...form.field('open')}
            error={problemWith('open')}
          />
          <TimeField
            label="Until"
            className="flex-1"
            {...form.field('close')}
            error={problemWith('close')}
          />
        </View>
        <Field label="Days" error={problemWith('days')}>
          <ChipRow>
            {DAYS_FROM_MONDAY.map((day) => {
              const isOn = days.value.includes(day)
              return (
                <Chip
                  key={day}
                  label={moment.weekdaysShort(day)}
                  selected={isOn}
                  onPress={() => {
                    days.onChange(
                      isOn ? days.value.filter((each) => each !== day) : [...days.value, day]
                    )
                  }}
                />
              )
            })}
          </ChipRow>
        </Field>
      </Card>
      {opening &&
        (opening.start > now ? (
          <StatusStrip
            tone="warning"
            text={`A follow-up due now would go ${when(opening.start)}.`}
          />
        ) : (
          <StatusStrip tone="success" text={`Follow-ups can go now, until ${time(opening.end)}.`} />
        ))}
      <Card>
        <Switch
          label="Their time zone too"
          hint="A text campaign also waits for these hours where each person's number is from."
          {...form.field('heedsRecipientZone')}
        />
      </Card>
    </Screen>
  )
}
