import SegmentedControl from '../../components/SegmentedControl';

const SCOPE_OPTIONS = [
  {value: false, label: 'This appointment'},
  {value: true, label: 'This and following'},
];

/** `value` is true when a change to a recurring visit also applies to the following ones. */
const SeriesScopeControl = ({value, onChange}) => (
  <SegmentedControl label="Apply to" options={SCOPE_OPTIONS} value={value} onChange={onChange} />
);

export default SeriesScopeControl;
