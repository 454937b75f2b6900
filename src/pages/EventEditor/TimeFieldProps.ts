import type { FieldProps } from '../../components/form/Field';
import type { WallClock } from '../../utils/time/wallClock';

export type TimeFieldProps = FieldProps & {
  value: WallClock;
  onChange: (value: WallClock) => void;
  /** Where a picker opens while the field is empty. */
  suggestion: WallClock;
};
