import { DESTINATIONS } from '@campus/domain/rules/access';
import { LIMITS } from '@campus/domain/rules/limits';
import { hasContent, locationNote, reportText } from '@campus/domain/schemas/report';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect, useRef, useState, type ReactElement } from 'react';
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
import { BroughtIntoView } from '@/components/reportForm/BroughtIntoView';
import { CategoryTiles, offeredCategories } from '@/components/reportForm/CategoryTiles';
import { DraftOffer } from '@/components/reportForm/DraftOffer';
import { PhotoPicker } from '@/components/reportForm/PhotoPicker';
import { Phrases } from '@/components/reportForm/Phrases';
import { WhereCard } from '@/components/reportForm/WhereCard';
import type { ScreenProps, StackParams } from '@/config/screens';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useCategories } from '@/hooks/organizations/useCategories';
import { useDeskStaffing } from '@/hooks/organizations/useDeskStaffing';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useLocalPhotos } from '@/hooks/reports/useLocalPhotos';
import { OrgContext, useCampusLabel, useOrg, useOrgs } from '@/hooks/organizations/useOrgs';
import { usePhotoDrop } from '@/hooks/reports/usePhotoDrop';
import { usePosition } from '@/hooks/device/usePosition';
import { useReportDraft, type ReportDraft } from '@/hooks/reports/useReportDraft';
import { useSendReport } from '@/hooks/reports/useSendReport';
import { isUrgent, recategorized, reworded } from '@/services/drafts/draft';
import { newClientId } from '@/utils/ids';
import { LeftCampusForm } from './LeftCampusForm';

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

function ReportForm({ form }: { form: ReportDraft }): ReactElement {
  const navigation = useNavigation();
  const org = useOrg();
  const categories = useCategories();
  const campusLabel = useCampusLabel({ orgId: org.id });
  const { draft, edit, offered } = form;
  // One form has one id, so a double tap makes one report.
  const [clientId] = useState(newClientId);
  const photos = useLocalPhotos(draft.photoNames);
  const { access, ask, fix } = usePosition();
  const sending = useSendReport();
  const scroll = useRef<ScrollView>(null);
  const [tried, setTried] = useState(false);
  usePhotoDrop(form.addPhotos);

  const choices = offeredCategories(categories.data ?? [], draft.categoryId);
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
    sending.mutate({ clientId, draft, category, location, locationOff }, { onSuccess });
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
    <Screen title="Report a Problem" subtitle={campusLabel} onBack={useGoBack()} footer={footer} scrollRef={scroll}>
      <CallButtons org={org} />
      <Loaded query={categories}>
        {() =>
          choices.length === 0 ? (
            <NoCategories />
          ) : (
            <CategoryTiles
              categories={choices}
              chosen={category}
              onChoose={(next) => edit(recategorized(draft, category, next))}
            />
          )
        }
      </Loaded>
      {category && category.phrases.length > 0 && (
        <BroughtIntoView key={category.id} within={scroll}>
          <Phrases phrases={category.phrases} text={draft.text} onText={(text) => edit(reworded(draft, text))} />
        </BroughtIntoView>
      )}
      {category && (
        <SwitchRow
          title="Happening now"
          detail="Staff see it before other reports."
          value={isUrgent(draft, category)}
          onChange={(urgent) => edit({ urgent })}
        />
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
          detail="Officers won't see your name. Campus IT could trace it."
          value={draft.anonymous}
          onChange={(anonymous) => edit({ anonymous })}
        />
      )}
    </Screen>
  );
}

/** A report belongs to one campus, whichever the rest of the app shows. */
export function ReportFormScreen({ route }: ScreenProps<'ReportForm'>): ReactElement {
  const navigation = useNavigation<StackNavigationProp<StackParams, 'ReportForm'>>();
  const openId = route.params?.draft;
  const form = useReportDraft(openId);
  const { id, orgId, editedAt } = form.draft;
  const org = useOrgs().data?.find((one) => one.id === orgId);

  // The address names the draft, so a reload finds it and a new report does not.
  const begun = editedAt > 0;
  useEffect(() => {
    if (begun && id !== openId) navigation.setParams({ draft: id });
  }, [navigation, begun, id, openId]);

  if (!org) return <LeftCampusForm form={form} />;
  return (
    <OrgContext value={org}>
      <ReportForm form={form} />
    </OrgContext>
  );
}
