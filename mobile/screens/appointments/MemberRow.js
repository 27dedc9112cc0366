import OptionRow from './OptionRow';
import {ANY_MEMBER_OPTION, buildMemberOption} from '../../components/memberOptions';

const describeMember = (member, service, usualMemberId) => {
  if (member.status !== 'active') {
    return 'No longer active';
  }
  if (service && !service.memberIds.includes(member.id)) {
    return `Doesn’t usually offer ${service.name}`;
  }
  return member.id === usualMemberId ? 'Usual therapist' : undefined;
};

/** Chooses the id of one of `members` for `service`. With `allowsAnyMember`, null is a choice too. */
const MemberRow = ({members, service, usualMemberId, allowsAnyMember, ...rowProps}) => {
  const memberOptions = members.map(member => ({
    ...buildMemberOption(member),
    subtitle: describeMember(member, service, usualMemberId),
  }));
  const options = allowsAnyMember ? [ANY_MEMBER_OPTION, ...memberOptions] : memberOptions;
  return (
    <OptionRow
      title="Therapist"
      icon={ANY_MEMBER_OPTION.icon}
      placeholder="Choose a therapist"
      options={options}
      {...rowProps}
    />
  );
};

export default MemberRow;
