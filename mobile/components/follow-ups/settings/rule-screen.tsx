import { DEFAULT_RULES } from '@crm/core/follow-up-defaults'
import { isAboutVisit } from '@crm/core/follow-up-wording'
import { RULE_NAMES, type RuleName } from '@crm/core/shapes/follow-up'
import { channelsFor, ruleShape, type FollowUpRule } from '@crm/core/shapes/follow-up-rules'
import { atTimeOfDay, inZone } from '@crm/core/time'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { OwnerOnly } from '@/components/settings/owner-only'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Select } from '@/components/ui/select'
import { LoadedScreen } from '@/components/ui/states'
import { SubmitButton } from '@/components/ui/submit-button'
import { Switch } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import { goBack } from '@/lib/go-back'
import { useAccount } from '@/lib/use-account'
import { useBusinessTime } from '@/lib/use-business-time'
import { useForm } from '@/lib/use-form'
import { useChangeFollowUpRulesMutation, useFollowUpRulesQuery } from '@/store/api/follow-ups'
import { CHANNEL_NAMES, PURPOSE_NAMES } from '../follow-up-words'
import { WordingFields } from '../wording-fields'
import { CHANNEL_HINTS, describeDelay, RULE_HINTS } from './rule-words'

const USUAL_DELAYS_MIN = [0, 2, 5, 15, 30, 60, 120, 240, 1440]
const WORDING_FIELDS = ['text', 'subject', 'mail'] as const

export function RuleScreen() {
  const { rule } = useLocalSearchParams<{ rule: string }>()
  const { isOwner } = useAccount()
  const query = useFollowUpRulesQuery(undefined)
  const name = RULE_NAMES.find((each) => each === rule)
  if (!name) return <Redirect href="/settings/follow-ups" />
  if (!isOwner) {
    return (
      <Screen title={PURPOSE_NAMES[name]}>
        <OwnerOnly />
      </Screen>
    )
  }
  return (
    <LoadedScreen title={PURPOSE_NAMES[name]} query={query}>
      {(rules) => <RuleForm name={name} rule={rules[name]} />}
    </LoadedScreen>
  )
}

function RuleForm({ name, rule }: { name: RuleName; rule: FollowUpRule }) {
  const [change] = useChangeFollowUpRulesMutation()
  const facts = useSampleFacts(name)
  const form = useForm(ruleShape(name), {
    initial: rule,
    save: (values) => change({ [name]: values }).unwrap(),
    onSaved: goBack,
  })
  const { enabled, channel, delayMin } = form.values
  const wording = { purpose: name, facts, subject: form.field('subject') }
  const isReworded = WORDING_FIELDS.some((key) => form.values[key] !== DEFAULT_RULES[name][key])
  return (
    <Screen title={PURPOSE_NAMES[name]} footer={<SubmitButton form={form} />}>
      <Card>
        <Switch label="Follow up" hint={RULE_HINTS[name]} {...form.field('enabled')} />
        {enabled && (
          <>
            <SegmentedControl
              label="How"
              options={channelsFor(name).map((value) => ({ value, label: CHANNEL_NAMES[value] }))}
              {...form.field('channel')}
            />
            <Text variant="meta" className="-mt-1.5">
              {CHANNEL_HINTS[channel]}
            </Text>
            {name !== 'reminder' && (
              <Select
                label="When"
                options={[...new Set([...USUAL_DELAYS_MIN, delayMin])].map((value) => ({
                  value,
                  label: describeDelay(value),
                }))}
                {...form.field('delayMin')}
              />
            )}
          </>
        )}
      </Card>
      {enabled && channel === 'email' && (
        <Card title="The e-mail">
          <WordingFields {...wording} channel="email" body={form.field('mail')} />
        </Card>
      )}
      {enabled && channel !== 'call' && (
        <Card title={channel === 'email' ? 'With no e-mail address' : undefined}>
          <WordingFields {...wording} channel="sms" body={form.field('text')} />
        </Card>
      )}
      {isReworded && (
        <Button
          variant="link"
          title="Restore the standard wording"
          onPress={() => {
            for (const key of WORDING_FIELDS) form.field(key).onChange(DEFAULT_RULES[name][key])
          }}
        />
      )}
    </Screen>
  )
}

function useSampleFacts(name: RuleName) {
  const { services } = useAccount().business
  const { now, timezone } = useBusinessTime()
  const service = services[0]?.name ?? 'Repair'
  const start = atTimeOfDay(inZone(now, timezone).add(1, 'day'), '10:00').toDate()
  return {
    firstName: 'Maria',
    lacksEmail: true,
    topic: name === 'missed' ? null : service.toLowerCase(),
    visit: isAboutVisit(name) ? { service, start, address: '42 Maple St' } : null,
  }
}
