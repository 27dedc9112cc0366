import OptionRow from './OptionRow';
import {useSession} from '../../src/hooks/useSession';
import {formatCompactAmount} from '../../src/utils/money';
import {joinDetails} from '../../src/utils/text';

/** Chooses the id of one of `services`. */
const ServiceRow = ({services, ...rowProps}) => {
  const {business} = useSession();
  const options = services.map(({id, name, durationMin, priceCents}) => ({
    value: id,
    label: name,
    subtitle: joinDetails(`${durationMin} min`, formatCompactAmount(priceCents, business)),
  }));
  return (
    <OptionRow title="Service" icon="spa-outline" placeholder="Choose a service" options={options} {...rowProps} />
  );
};

export default ServiceRow;
