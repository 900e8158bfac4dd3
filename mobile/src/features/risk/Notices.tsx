import {
  RISK_SIGNERS,
  riskSigners,
  submissionProblems,
  type RiskAssessment,
  type RiskVersion,
} from '@sternlight/domain';
import { Notice } from '../../components';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { translateSentence, useTranslation } from '../../i18n';
import { STAGE_LOOKS } from './Pills';
import { useByline } from './useByline';

export function SendBackNotices({ version: { version, sendBacks } }: { version: RiskVersion }) {
  const { t } = useTranslation('risk');
  const { nameOf } = useViewer();
  return sendBacks.map(({ id, authorId, comment }) => (
    <Notice
      key={id}
      {...STAGE_LOOKS.sentBack}
      title={t('sendBack.by', { name: nameOf(authorId), version })}
      message={comment}
    />
  ));
}

/** Why a version is no longer the one to work to. */
export function SupersededNotice(props: { assessment: RiskAssessment; version: RiskVersion }) {
  const { t } = useTranslation('risk');
  const byline = useByline();
  const { deleted, updatedBy, updatedAt } = props.assessment;
  if (deleted) {
    return (
      <Notice
        {...STAGE_LOOKS.withdrawn}
        title={t('remove.withdrawn')}
        message={byline(updatedBy, updatedAt)}
      />
    );
  }
  const message = t(props.version.overtaken ? 'revising.overtakenHint' : 'revising.supersededHint');
  return <Notice {...STAGE_LOOKS.superseded} title={t('revising.superseded')} message={message} />;
}

/** For the top of a form whose change would supersede a submitted version. */
export function RevisionWarning({
  assessment: { status, version },
}: {
  assessment: RiskAssessment;
}) {
  const { t } = useTranslation('risk');
  return status === 'draft' ? null : <Notice message={t('revising.warning', { version })} />;
}

/** All that stands between an assessment and its approval. */
export function PendingNotices({ assessment }: { assessment: RiskAssessment }) {
  const { t } = useTranslation('risk');
  const navigation = useStackNavigation();
  const { members, can } = useViewer();
  const { id: assessmentId, latest, lastApproved } = assessment;

  const problem = assessment.hazards.length > 0 ? submissionProblems(assessment)[0] : undefined;
  const justify = problem?.field === 'justification' &&
    can('edit', 'riskAssessments', assessment) && {
      label: t('signOff.justify'),
      onPress: () => navigation.navigate('EditRiskAssessment', { assessmentId }),
    };
  const vacancies = RISK_SIGNERS.filter(
    (signer) =>
      members.length > 0 &&
      !assessment[`${signer}Sign`] &&
      riskSigners(signer, assessment, members).length === 0,
  );
  return (
    <>
      {latest && <SendBackNotices version={latest} />}
      {problem && (
        <Notice
          tone="amber"
          title={t('signOff.notReady')}
          message={translateSentence(problem.message)}
          action={justify}
        />
      )}
      {vacancies.map((signer) => (
        <Notice
          key={signer}
          tone="amber"
          icon="person-add"
          title={t(`signOff.nobody.${signer}`)}
          message={t(`signOff.nobodyHint.${signer}`)}
        />
      ))}
      {lastApproved && (
        <Notice
          title={t('revising.notApproved')}
          message={t('revising.lastApproved', { version: lastApproved.version })}
          action={{
            label: t('revising.read', { version: lastApproved.version }),
            onPress: () =>
              navigation.navigate('RiskVersion', { assessmentId, versionId: lastApproved.id }),
          }}
        />
      )}
    </>
  );
}
