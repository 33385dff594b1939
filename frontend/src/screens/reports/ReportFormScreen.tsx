import { DESTINATIONS } from '@campus/domain/rules/access';
import { LIMITS } from '@campus/domain/rules/limits';
import { hasContent, locationNote, reportText } from '@campus/domain/schemas/report';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CallButtons } from '@/components/common/CallButtons';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Choices } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { Stack } from '@/components/common/Layout';
import { SectionLabel, SwitchRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { EmptyState, Loaded } from '@/components/common/States';
import { DraftOffer } from '@/components/reportForm/DraftOffer';
import { PhotoPicker } from '@/components/reportForm/PhotoPicker';
import { Phrases } from '@/components/reportForm/Phrases';
import { WhereCard } from '@/components/reportForm/WhereCard';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useCategories } from '@/hooks/organizations/useCategories';
import { useDeskStaffing } from '@/hooks/organizations/useDeskStaffing';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useLocalPhotos } from '@/hooks/reports/useLocalPhotos';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { usePhotoDrop } from '@/hooks/reports/usePhotoDrop';
import { usePosition } from '@/hooks/device/usePosition';
import { useReportDraft } from '@/hooks/reports/useReportDraft';
import { useSendReport } from '@/hooks/reports/useSendReport';

const DESK_CHOICES = DESTINATIONS.map((value) => ({ value, label: value === 'security' ? 'Security' : 'Facilities' }));

function NoCategories(): ReactElement {
  const navigation = useNavigation();
  const openAdmin = (): void =>
    navigation.navigate('Tabs', { screen: 'Console', params: { section: 'admin' } }, { pop: true });
  return useOrg().role === 'admin' ? (
    <EmptyState
      icon="category"
      title="No categories yet"
      hint="A report needs one."
      action={{ label: 'Add categories', onPress: openAdmin }}
    />
  ) : (
    <EmptyState
      icon="category"
      title="No categories yet"
      hint="Your campus has not finished setting up. If you need help now, call."
    />
  );
}

export function ReportFormScreen(): ReactElement {
  const navigation = useNavigation();
  const org = useOrg();
  const categories = useCategories();
  const { draft, edit, offered, ...form } = useReportDraft();
  const photos = useLocalPhotos(draft.photoNames);
  const { access, ask, fix } = usePosition();
  const sending = useSendReport();
  const scroll = useRef<ScrollView>(null);
  const [tried, setTried] = useState(false);
  usePhotoDrop(form.addPhotos);

  const choices = categories.data?.filter(({ id, active }) => active || id === draft.categoryId) ?? [];
  const category = choices.find(({ id }) => id === draft.categoryId);
  const destination = draft.destination ?? category?.defaultDestination ?? 'security';
  const staffed = useDeskStaffing(destination);
  const location = draft.pin === 'removed' ? null : (draft.pin ?? (fix && { ...fix, source: 'gps' as const }));
  const locationOff = draft.pin === null && access !== undefined && access !== 'granted';

  const usablePhotos = photos.filter(({ unusable }) => !unusable).length;
  const textProblem = reportText.safeParse(draft.text).error?.issues[0]?.message;
  const noteProblem = locationNote.safeParse(draft.locationNote).error?.issues[0]?.message;
  const emptyProblem = hasContent(draft.text, usablePhotos)
    ? undefined
    : 'Tap a phrase, describe what is happening, or add a photo.';

  function send(): void {
    if (!category || textProblem || emptyProblem || noteProblem) {
      setTried(true);
      if (!noteProblem) scroll.current?.scrollTo({ y: 0 });
      return;
    }
    const onSuccess = (id: string): void => {
      form.forgetSent();
      navigation.dispatch(StackActions.replace('ReportThread', { id }));
    };
    sending.mutate({ draft, category, location, locationOff }, { onSuccess });
  }

  // Beside Send as well as beside its field, which may be off screen.
  const blocker =
    tried &&
    (category
      ? (emptyProblem ?? ((textProblem ?? noteProblem) && 'Some text is too long to send.'))
      : 'Choose a category.');
  const footer = (
    <>
      <ErrorCallout error={sending.error} />
      {blocker ? (
        <AppText variant="label" tone="danger" role="alert" centered>
          {blocker}
        </AppText>
      ) : (
        staffed === false && (
          <AppText variant="small" tone="caution" centered>
            Nobody is at the {destination} desk right now.
          </AppText>
        )
      )}
      <Button
        label={`Send to ${destination}`}
        icon="send"
        size="large"
        disabled={choices.length === 0}
        busy={sending.isPending || sending.isSuccess}
        onPress={send}
      />
    </>
  );

  return (
    <Screen title="Report a Problem" onBack={useGoBack()} footer={footer} scrollRef={scroll}>
      <CallButtons org={org} />
      <Loaded query={categories}>
        {() =>
          choices.length === 0 ? (
            <NoCategories />
          ) : (
            <Stack gap="sm">
              <SectionLabel>Category</SectionLabel>
              <Choices
                label="Category"
                options={choices.map(({ id, name }) => ({ value: id, label: name }))}
                value={category?.id}
                onChange={(categoryId) => edit({ categoryId, destination: null })}
              />
            </Stack>
          )
        }
      </Loaded>
      {category && category.phrases.length > 0 && (
        <Stack gap="sm">
          <SectionLabel>Tap what fits</SectionLabel>
          <Phrases phrases={category.phrases} text={draft.text} onText={(text) => edit({ text })} />
        </Stack>
      )}
      {offered && <DraftOffer draft={offered} onResume={form.resume} onDiscard={form.discard} />}
      <Field
        label="What is happening?"
        multiline
        limit={LIMITS.reportText}
        value={draft.text}
        onChangeText={(text) => edit({ text })}
        error={textProblem}
      />
      <PhotoPicker photos={photos} onAdd={form.addPhotos} onRemove={form.removePhoto} />
      {form.problem && <Callout tone="danger" text={form.problem} />}
      <WhereCard
        campus={useCampusMap()}
        pin={draft.pin}
        here={fix}
        onPin={(pin) => edit({ pin })}
        onAskAccess={ask}
        {...{ location, access, locationOff }}
      >
        <Field
          label="Floor or room"
          limit={LIMITS.locationNote}
          placeholder="Optional, such as floor 2"
          value={draft.locationNote}
          onChangeText={(note) => edit({ locationNote: note })}
          error={noteProblem}
        />
      </WhereCard>
      <Stack gap="sm">
        <SectionLabel>Send to</SectionLabel>
        <Choices
          label="Send to"
          options={DESK_CHOICES}
          value={destination}
          onChange={(desk) => edit({ destination: desk })}
        />
      </Stack>
      {(org.allowAnonymous || draft.anonymous) && (
        <SwitchRow
          title="Hide my name from staff"
          detail="They can still reply. The server knows who you are, and its operator could find out."
          value={draft.anonymous}
          onChange={(anonymous) => edit({ anonymous })}
        />
      )}
    </Screen>
  );
}
