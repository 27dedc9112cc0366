import {StyleSheet, View} from 'react-native';

import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import {useUpdateAlertVisibilityMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {SPACING} from '../../src/theme/scales';

/** The flagged answers of `form`, and the switch that includes them in the client's alerts. */
const FormAlertsCard = ({form}) => {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const hideDialog = useDisclosure();
  const [updateAlertVisibility] = useUpdateAlertVisibilityMutation();

  const saveVisibility = async showsAlerts => {
    await updateAlertVisibility({formId: form.id, alertVisibility: {showsAlerts}}).unwrap();
    showSnackbar(showsAlerts ? 'Added to the medical alerts' : 'Removed from the medical alerts');
  };
  const [showAlerts] = useAsyncAction(() => saveVisibility(true));
  const alertColor = form.showsAlerts ? 'warning' : 'onSurfaceMuted';

  return (
    <>
      <RowGroup>
        <View style={styles.alerts}>
          {form.alerts.map(alert => (
            <Row key={alert} gap="md" style={styles.alert}>
              <AppIcon name="alert" color={alertColor} />
              <AppText variant="titleSmall" color={alertColor} style={styles.alertText}>
                {alert}
              </AppText>
            </Row>
          ))}
        </View>
        <SwitchRow
          title="Show with medical alerts"
          subtitle={isOnline ? 'Turn off when these no longer apply.' : 'Needs a connection'}
          value={form.showsAlerts}
          isDisabled={!isOnline}
          onChange={form.showsAlerts ? hideDialog.open : showAlerts}
        />
      </RowGroup>
      <ConfirmDialog
        isOpen={hideDialog.isOpen}
        onClose={hideDialog.close}
        title="Hide this form’s alerts?"
        text="They’ll be hidden for all staff, unless another form has them too. The answers stay in the form."
        confirmLabel="Hide alerts"
        isDestructive
        onConfirm={() => saveVisibility(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  alerts: {gap: SPACING.sm, paddingVertical: SPACING.card},
  alert: {alignItems: 'flex-start'},
  alertText: {flex: 1},
});

export default FormAlertsCard;
