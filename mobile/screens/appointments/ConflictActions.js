import Columns from '../../components/Columns';
import PrimaryButton from '../../components/PrimaryButton';
import {useSession} from '../../src/hooks/useSession';

/** Replaces a save button during a conflict. `resolution` is `{label, onPress}`, or null when none is known. */
const ConflictActions = ({overrideLabel, onOverride, resolution, isBusy}) => {
  const {hasFullAccess} = useSession().member;
  return (
    <Columns>
      {hasFullAccess && <PrimaryButton label={overrideLabel} isTonal isBusy={isBusy} onPress={onOverride} />}
      {resolution && <PrimaryButton {...resolution} isDisabled={isBusy} />}
      {!hasFullAccess && !resolution && <PrimaryButton label="Choose another time" isDisabled />}
    </Columns>
  );
};

export default ConflictActions;
