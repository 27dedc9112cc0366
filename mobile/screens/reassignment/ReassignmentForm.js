import {useController, useForm} from 'react-hook-form';

import {buildDecisions, formatSubmitLabel, resolveChoice} from './choices';
import ProposalCard from './ProposalCard';
import FormScreen from '../../components/forms/FormScreen';
import FormSwitchRow from '../../components/forms/FormSwitchRow';
import RowGroup from '../../components/RowGroup';
import StatSummary from '../../components/StatSummary';
import {useApplyBulkReassignmentMutation} from '../../src/api/generated/endpoints';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {formatCount, joinDetails} from '../../src/utils/text';

const describeResult = ({reassignedCount, cancelledCount, notifiedClientCount}) =>
  joinDetails(
    reassignedCount > 0 && `${reassignedCount} reassigned`,
    cancelledCount > 0 && `${cancelledCount} cancelled`,
    notifiedClientCount > 0 && `${formatCount(notifiedClientCount, 'client')} emailed`,
  );

/** The form holds only the user's adjustments, by appointment id, so that refetched `proposals` keep them. */
const ReassignmentForm = ({title, heading, proposals, members}) => {
  const showSnackbar = useSnackbar();
  const [applyBulkReassignment] = useApplyBulkReassignmentMutation();
  const form = useForm({defaultValues: {adjustments: {}, notifyClients: true}});
  const {value: adjustments, onChange: setAdjustments} = useController({
    control: form.control,
    name: 'adjustments',
  }).field;

  const rows = proposals.map(proposal => ({
    proposal,
    choice: resolveChoice(proposal, adjustments[proposal.appointment.id]),
  }));
  const decisions = buildDecisions(rows);
  const reassignedCount = decisions.filter(decision => decision.memberId).length;
  const cancelledCount = decisions.length - reassignedCount;

  const confirmPlan = async ({notifyClients}) => {
    if (decisions.length > 0) {
      const result = await applyBulkReassignment({bulkReassignment: {decisions, notifyClients}}).unwrap();
      showSnackbar(describeResult(result));
    }
  };

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={formatSubmitLabel(reassignedCount, cancelledCount)}
      onSubmit={confirmPlan}>
      {heading}
      <StatSummary
        stats={[
          {label: 'Affected', value: proposals.length},
          {label: 'To reassign', value: reassignedCount},
          {label: 'To cancel', value: cancelledCount},
        ]}
      />
      {rows.map(({proposal, choice}) => (
        <ProposalCard
          key={proposal.appointment.id}
          proposal={proposal}
          members={members}
          choice={choice}
          onChange={newChoice => setAdjustments({...adjustments, [proposal.appointment.id]: newChoice})}
        />
      ))}
      <RowGroup>
        <FormSwitchRow
          control={form.control}
          name="notifyClients"
          icon="email-outline"
          title="Email the clients"
          subtitle="One email each. It doesn’t give the reason."
        />
      </RowGroup>
    </FormScreen>
  );
};

export default ReassignmentForm;
