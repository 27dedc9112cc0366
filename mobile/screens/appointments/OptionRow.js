import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/overlays/OptionSheet';
import {useDisclosure} from '../../src/hooks/useDisclosure';

/** A ListRow that shows the selected option and opens an OptionSheet. An option's `leading` replaces `icon`. */
const OptionRow = ({title, icon, placeholder, options, value, onChange, isReadOnly}) => {
  const {isOpen, open, close} = useDisclosure();
  const {label = placeholder, subtitle, leading} = options.find(option => option.value === value) ?? {};

  return (
    <>
      <ListRow
        icon={leading ? undefined : icon}
        leading={leading}
        title={label}
        subtitle={subtitle}
        onPress={isReadOnly ? undefined : open}
      />
      <OptionSheet title={title} isOpen={isOpen} onClose={close} options={options} value={value} onChange={onChange} />
    </>
  );
};

export default OptionRow;
