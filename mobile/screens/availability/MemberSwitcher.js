import InitialsAvatar from '../../components/InitialsAvatar';
import ListRow from '../../components/ListRow';
import {buildMemberOption} from '../../components/memberOptions';
import OptionSheet from '../../components/overlays/OptionSheet';
import RowGroup from '../../components/RowGroup';
import {useDisclosure} from '../../src/hooks/useDisclosure';

const MemberSwitcher = ({members, member, onChange}) => {
  const {isOpen, open, close} = useDisclosure();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<InitialsAvatar name={member.displayName} color={member.color} />}
          title={member.displayName}
          value="Switch"
          onPress={open}
        />
      </RowGroup>
      <OptionSheet
        title="Availability for"
        isOpen={isOpen}
        onClose={close}
        options={members.map(buildMemberOption)}
        value={member.id}
        onChange={onChange}
      />
    </>
  );
};

export default MemberSwitcher;
