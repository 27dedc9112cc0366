export interface paths {
    "/businesses/{business_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Business */
        put: operations["updateBusiness"];
        post?: never;
        /**
         * Delete Business
         * @description Delete the business and all of its records. name must repeat the business's name.
         */
        delete: operations["deleteBusiness"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Devices
         * @description Return the account's sessions in all of its businesses, the one used last first.
         */
        get: operations["listDevices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/devices/{device_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Sign Out Device
         * @description The device gets `session_revoked` on its next request, and erases its cached records.
         */
        delete: operations["signOutDevice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Update Password
         * @description The account's other sessions end with `invalid_session`.
         */
        put: operations["updatePassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Correct Email */
        put: operations["correctEmail"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Verification Code */
        post: operations["requestVerificationCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Email */
        post: operations["verifyEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Delete Account
         * @description An account that owns a business gets `invalid_transition` until that business is deleted.
         */
        post: operations["deleteAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Appointments */
        get: operations["listAppointments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Appointment */
        get: operations["getAppointment"];
        /** Upsert Appointment */
        put: operations["upsertAppointment"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointment_id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Update Appointment Status */
        post: operations["updateAppointmentStatus"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/slots/check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Slot
         * @description Return the conflicts that saving this time would meet, with the nearest free times.
         */
        get: operations["checkSlot"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/slots/openings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Openings
         * @description Return the free starts by date and member, for the first seven dates in the range that have any.
         */
        get: operations["listOpenings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Sign In Code
         * @description The response is the same whether or not the email has an account.
         */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In With Code */
        post: operations["signInWithCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset
         * @description The response is the same whether or not the email has an account.
         */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset Password */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/invite/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Invite
         * @description Describe an invite without consuming it. It is a POST so that guesses count against the rate limit.
         */
        post: operations["previewInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/invite/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept Invite
         * @description When the invited email already has an account, password must be that account's password.
         */
        post: operations["acceptInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Session */
        get: operations["getSession"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session/renew": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Renew Session
         * @description Keep the session valid for another 90 days. The app calls this when it comes to the foreground.
         */
        post: operations["renewSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session/switch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Switch Membership
         * @description Replace the current session with one in another business of the same account.
         */
        post: operations["switchMembership"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/invite/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept Invite With Session
         * @description Accept an invite for the signed-in account's email, and switch to the business that sent it.
         */
        post: operations["acceptInviteWithSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/appointments/{manage_token}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Public Appointment */
        post: operations["cancelPublicAppointment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/appointments/{manage_token}/reschedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reschedule Public Appointment */
        post: operations["reschedulePublicAppointment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/businesses/{slug}/slots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Public Slots */
        get: operations["listPublicSlots"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/businesses/{slug}/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Public Booking
         * @description Status 202 means that the payment is pending: repeat the request with the same id.
         */
        post: operations["createPublicBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/booking-blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Booking Blocks
         * @description Return the blocks, latest first, including those of deleted clients.
         */
        get: operations["listBookingBlocks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/booking-blocks/{block_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Upsert Booking Block
         * @description A partial member can block a client only for themselves. Existing appointments are kept.
         */
        put: operations["upsertBookingBlock"];
        post?: never;
        /** Delete Booking Block */
        delete: operations["deleteBookingBlock"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/booking-page": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Booking Page */
        get: operations["getBookingPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/booking-page/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Booking Page Photo */
        put: operations["updateBookingPagePhoto"];
        post?: never;
        /** Delete Booking Page Photo */
        delete: operations["deleteBookingPagePhoto"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/businesses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Businesses
         * @description Return the business of the current session.
         */
        get: operations["listBusinesses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/calendar-feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Calendar Feed */
        get: operations["getCalendarFeed"];
        put?: never;
        /**
         * Create Calendar Feed
         * @description Replace the member's feed URL. Its token is stored hashed, so only this response contains it.
         */
        post: operations["createCalendarFeed"];
        /** Delete Calendar Feed */
        delete: operations["deleteCalendarFeed"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/calendar-feeds/{feed_token}.ics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Calendar Feed */
        get: operations["downloadCalendarFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Clients */
        get: operations["listClients"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Client Counts */
        get: operations["getClientCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Clients */
        get: operations["exportClients"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import Clients
         * @description Import all usable rows or none. Repeating a request creates no further clients.
         */
        post: operations["importClients"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Client */
        get: operations["getClient"];
        /** Upsert Client */
        put: operations["upsertClient"];
        post?: never;
        /**
         * Delete Client
         * @description Hide the client from lists. Their appointments, notes and payments remain.
         */
        delete: operations["deleteClient"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Restore Client */
        post: operations["restoreClient"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check Health */
        get: operations["checkHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/intake-forms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Intake Forms
         * @description Return the client's forms, latest first.
         */
        get: operations["listIntakeForms"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/intake-forms/{form_id}/alert-visibility": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Update Alert Visibility
         * @description Add the form's alerts to the client's reportedAlerts, or remove them. Its answers never change.
         */
        put: operations["updateAlertVisibility"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/intake-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Intake Link */
        post: operations["createIntakeLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/intake-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Intake Settings */
        get: operations["getIntakeSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Members */
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{member_id}/workload": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Member Workload
         * @description Count the appointments that need reassignment once the member is deactivated.
         */
        get: operations["getMemberWorkload"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{member_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Upsert Member
         * @description A new id sends an invite. A partial member can edit only their own profile.
         */
        put: operations["upsertMember"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{member_id}/invite": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Resend Invite
         * @description Send a new invite, which voids the previous one.
         */
        post: operations["resendInvite"];
        /** Revoke Invite */
        delete: operations["revokeInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/message-logs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Message Logs
         * @description Return the messages about appointments, in the order in which they are due.
         */
        get: operations["listMessageLogs"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/message-logs/{message_id}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Resend Message */
        post: operations["resendMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reminder-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Reminder Settings */
        get: operations["getReminderSettings"];
        /**
         * Update Reminder Settings
         * @description An omitted optional field keeps its stored value.
         */
        put: operations["updateReminderSettings"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notifications
         * @description Return the member's notifications, newest first.
         */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Notifications Read */
        post: operations["markNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Payment Account */
        get: operations["getPaymentAccount"];
        put?: never;
        /**
         * Connect Payment Account
         * @description When the response has onboardingUrl, the owner completes that page and the request is repeated.
         */
        post: operations["connectPaymentAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/readers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Readers */
        get: operations["listReaders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointment_id}/checkout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Checkout */
        get: operations["getCheckout"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointment_id}/discount": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Discount */
        put: operations["updateDiscount"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointment_id}/receipt": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Receipt */
        get: operations["getReceipt"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointment_id}/receipt/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email Receipt */
        post: operations["emailReceipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Payments
         * @description Return charges and refunds, newest first.
         */
        get: operations["listPayments"];
        put?: never;
        /**
         * Create Payment
         * @description A decline has status `failed`. After a gateway timeout the status is `pending`: repeat the request.
         */
        post: operations["createPayment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{payment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Payment */
        get: operations["getPayment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{payment_id}/refund": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refund Payment */
        post: operations["refundPayment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bulk-reassignments/proposals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Reassignment Proposals
         * @description Return a proposal for each affected appointment. The proposals do not conflict with each other.
         */
        get: operations["listReassignmentProposals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bulk-reassignments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Apply Bulk Reassignment
         * @description Apply all decisions or none, and send each client one email.
         */
        post: operations["applyBulkReassignment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Payment Report
         * @description Return the totals for the period that contains the local `date`.
         */
        get: operations["getPaymentReport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/payments/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Payments */
        get: operations["exportPayments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/member-rates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Member Rates */
        get: operations["listMemberRates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Availability
         * @description Return, on one page, the weekly work hours of each visible member who has any.
         */
        get: operations["listAvailability"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{member_id}/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Availability */
        get: operations["getAvailability"];
        /**
         * Update Availability
         * @description Replace the member's weekly work hours.
         */
        put: operations["updateAvailability"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/time-off": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Time Off
         * @description Return the time off that ends after rangeStart and starts before rangeEnd.
         */
        get: operations["listTimeOff"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/time-off/{time_off_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Time Off */
        get: operations["getTimeOff"];
        /**
         * Upsert Time Off
         * @description Save the time off even when it overlaps appointments, and return those.
         */
        put: operations["upsertTimeOff"];
        post?: never;
        /** Delete Time Off */
        delete: operations["deleteTimeOff"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/closures/{closure_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Upsert Closure
         * @description Close the practice by giving every member the same time off.
         */
        put: operations["upsertClosure"];
        post?: never;
        /** Delete Closure */
        delete: operations["deleteClosure"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/series/{series_id}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Preview Series
         * @description Return the visits that creating this series would book, each with its conflicts.
         */
        get: operations["previewSeries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/series/{series_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Create Series
         * @description Book all visits, or none. Repeating the request books nothing more.
         */
        put: operations["createSeries"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointment_id}/following": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Following Visits */
        get: operations["getFollowingVisits"];
        /** Update Following Visits */
        put: operations["updateFollowingVisits"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointment_id}/following/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Preview Following Visits
         * @description Return this visit and the following ones as a change would leave them, each with its conflicts.
         */
        get: operations["previewFollowingVisits"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/{appointment_id}/following/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Following Visits */
        post: operations["cancelFollowingVisits"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/services": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Services
         * @description Return the business's services, archived ones included.
         */
        get: operations["listServices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/services/{service_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upsert Service */
        put: operations["upsertService"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/soap-notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Soap Notes
         * @description Return notes, latest session first.
         */
        get: operations["listSoapNotes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/soap-notes/unwritten": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Unwritten Sessions
         * @description Return the completed appointments of the last 90 days that have no note, latest first.
         */
        get: operations["listUnwrittenSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/soap-notes/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Soap Note Counts */
        get: operations["getSoapNoteCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/soap-notes/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Soap Notes */
        get: operations["exportSoapNotes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/soap-notes/{note_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Soap Note */
        get: operations["getSoapNote"];
        /** Upsert Soap Note */
        put: operations["upsertSoapNote"];
        post?: never;
        /**
         * Delete Soap Note
         * @description Delete a draft. A signed note cannot be deleted.
         */
        delete: operations["deleteSoapNote"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/soap-notes/{note_id}/sign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Soap Note */
        post: operations["signSoapNote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/soap-notes/{note_id}/addenda": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add Soap Note Addendum */
        post: operations["addSoapNoteAddendum"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Support Status */
        get: operations["getSupportStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Support Messages
         * @description Return the member's conversation, newest first.
         */
        get: operations["listSupportMessages"];
        put?: never;
        /** Send Support Message */
        post: operations["sendSupportMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/messages/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Support Messages Read */
        post: operations["markSupportMessagesRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/emails": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send Support Email
         * @description The fallback form, which goes to the support mailbox and not to the chat.
         */
        post: operations["sendSupportEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/revisions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Revisions */
        get: operations["getRevisions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/clients/{partition}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Partition Clients
         * @description Return, in one page, the clients whose id starts with the digit partition.
         */
        get: operations["listPartitionClients"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/waitlist-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Waitlist Entries
         * @description Return the entries that have not expired, oldest first.
         */
        get: operations["listWaitlistEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/waitlist-entries/{entry_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upsert Waitlist Entry */
        put: operations["upsertWaitlistEntry"];
        post?: never;
        /** Delete Waitlist Entry */
        delete: operations["deleteWaitlistEntry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountResponse */
        AccountResponse: {
            /** Email */
            email: string;
            /** Isemailverified */
            isEmailVerified: boolean;
            /** Haspassword */
            hasPassword: boolean;
            /** Memberships */
            memberships: components["schemas"]["MembershipResponse"][];
        };
        /** Addendum */
        Addendum: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Text */
            text: string;
            /**
             * At
             * Format: date-time
             */
            at: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /** Membername */
            memberName: string;
        };
        /** AddendumRequest */
        AddendumRequest: {
            /**
             * Id
             * Format: uuid
             * @description A repeated id appends nothing.
             */
            id?: string;
            /** Text */
            text: string;
        };
        /** AlertVisibility */
        AlertVisibility: {
            /** Showsalerts */
            showsAlerts: boolean;
        };
        /**
         * AppointmentAction
         * @enum {string}
         */
        AppointmentAction: "edit" | "reschedule" | "check_in" | "complete" | "no_show" | "cancel" | "undo" | "collect_payment";
        /** AppointmentResponse */
        AppointmentResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Businessid
             * Format: uuid
             */
            businessId: string;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Serviceid
             * Format: uuid
             */
            serviceId: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /** Durationmin */
            durationMin: number;
            /** Buffermin */
            bufferMin: number;
            source: components["schemas"]["AppointmentSource"];
            /** Note */
            note: string;
            /** Seriesid */
            seriesId: string | null;
            /** Seriesintervalweeks */
            seriesIntervalWeeks: number | null;
            status: components["schemas"]["AppointmentStatus"];
            previousStatus: components["schemas"]["AppointmentStatus"] | null;
            /** Cancelreason */
            cancelReason: string | null;
            /** Pricecents */
            priceCents: number;
            /** Discountcents */
            discountCents: number;
            /** Taxcents */
            taxCents: number;
            /** Paidcents */
            paidCents: number;
            /** Balancecents */
            balanceCents: number;
            paymentState: components["schemas"]["PaymentState"];
            /**
             * Managetoken
             * @description Null for a partial member, because its link can trigger a refund.
             */
            manageToken: string | null;
            /** Version */
            version: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Clientname */
            clientName: string;
            /** Servicename */
            serviceName: string;
            /** Membername */
            memberName: string;
            /** Hasmedicalalerts */
            hasMedicalAlerts: boolean;
            /** Needsreassignment */
            needsReassignment: boolean;
            /** Allowedactions */
            allowedActions: components["schemas"]["AppointmentAction"][];
        };
        /**
         * AppointmentSource
         * @enum {string}
         */
        AppointmentSource: "online" | "facebook" | "website" | "phone" | "walk_in" | "other";
        /**
         * AppointmentStatus
         * @enum {string}
         */
        AppointmentStatus: "booked" | "checked_in" | "completed" | "cancelled" | "no_show";
        /** AppointmentUpsert */
        AppointmentUpsert: {
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Serviceid
             * Format: uuid
             */
            serviceId: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            source: components["schemas"]["AppointmentSource"];
            /**
             * Note
             * @description Null keeps the stored note.
             */
            note?: string | null;
            /**
             * Durationmin
             * @description Null keeps it, or takes a new service's.
             */
            durationMin?: number | null;
            /**
             * Pricecents
             * @description Null keeps it, or takes a new service's.
             */
            priceCents?: number | null;
            /**
             * Overrideconflict
             * @default false
             */
            overrideConflict: boolean;
            /**
             * Notifyclient
             * @default true
             */
            notifyClient: boolean;
            /**
             * Version
             * @description 0 creates the appointment.
             */
            version: number;
        };
        /** AvailabilityResponse */
        AvailabilityResponse: {
            /** Rules */
            rules: components["schemas"]["WorkHoursRange"][];
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
        };
        /** AvailabilityUpdate */
        AvailabilityUpdate: {
            /** Rules */
            rules: components["schemas"]["WorkHoursRange"][];
        };
        /** BookingBlockResponse */
        BookingBlockResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /** Clientname */
            clientName: string;
            /** Isclientdeleted */
            isClientDeleted: boolean;
            /** Memberid */
            memberId: string | null;
            /** Membername */
            memberName: string | null;
            /** Authorname */
            authorName: string;
            /** Email */
            email: string | null;
            /** Phone */
            phone: string | null;
            /** Reason */
            reason: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Canlift */
            canLift: boolean;
        };
        /** BookingBlockUpsert */
        BookingBlockUpsert: {
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Memberid
             * @description Null blocks the client for the whole practice.
             */
            memberId?: string | null;
            /**
             * Reason
             * @description Never shown to the client.
             * @default
             */
            reason: string;
        };
        /** BookingPageResponse */
        BookingPageResponse: {
            /**
             * Publicurl
             * @description The PUBLIC_URL setting, which starts every link for another person.
             */
            publicUrl: string;
            /** Url */
            url: string;
            /** Facebookurl */
            facebookUrl: string;
            /** Websiteurl */
            websiteUrl: string;
            /** Embedsnippet */
            embedSnippet: string;
            /** Previewpath */
            previewPath: string;
            /** Qrcodepath */
            qrCodePath: string;
            /**
             * Monthlybookingcount
             * @description Visible online bookings made this month and not cancelled.
             */
            monthlyBookingCount: number;
            /** Hasbookableservice */
            hasBookableService: boolean;
            /**
             * Hasworkhours
             * @description Whether a provider of a bookable service has work hours.
             */
            hasWorkHours: boolean;
        };
        /** BookingRequest */
        BookingRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Serviceid
             * Format: uuid
             */
            serviceId: string;
            /** Memberid */
            memberId?: string | null;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Firstname */
            firstName: string;
            /**
             * Lastname
             * @default
             */
            lastName: string;
            /** Email */
            email: string;
            /** Phone */
            phone?: string | null;
            /**
             * Smsoptin
             * @default false
             */
            smsOptIn: boolean;
            /**
             * Source
             * @default online
             * @enum {string}
             */
            source: "online" | "facebook" | "website";
            /** Cardtoken */
            cardToken?: string | null;
        };
        /**
         * BookingResponse
         * @description Both fields are null while the payment is pending.
         */
        BookingResponse: {
            /** Appointmentid */
            appointmentId: string | null;
            /** Managetoken */
            manageToken: string | null;
        };
        /** BucketTotal */
        BucketTotal: {
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Netcents */
            netCents: number;
        };
        /** BulkReassignment */
        BulkReassignment: {
            /** Decisions */
            decisions: components["schemas"]["ReassignmentDecision"][];
            /**
             * Notifyclients
             * @default true
             */
            notifyClients: boolean;
        };
        /** BulkReassignmentResponse */
        BulkReassignmentResponse: {
            /** Reassignedcount */
            reassignedCount: number;
            /** Cancelledcount */
            cancelledCount: number;
            /** Notifiedclientcount */
            notifiedClientCount: number;
        };
        /** BusinessCreate */
        BusinessCreate: {
            /** Name */
            name: string;
            /** Timezone */
            timeZone: string;
            /** Currency */
            currency: string;
            /** Countrycode */
            countryCode: string;
        };
        /** BusinessResponse */
        BusinessResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Timezone */
            timeZone: string;
            /** Currency */
            currency: string;
            /** Countrycode */
            countryCode: string;
            /** Slug */
            slug: string;
            /** Description */
            description: string;
            /** Photourl */
            photoUrl: string | null;
            /** Streetaddress */
            streetAddress: string;
            /** City */
            city: string;
            /** Region */
            region: string;
            /** Postalcode */
            postalCode: string;
            /** Phone */
            phone: string | null;
            /** Contactemail */
            contactEmail: string | null;
            /** Contactmessage */
            contactMessage: string;
            /** Consenttext */
            consentText: string;
            /** Ispublished */
            isPublished: boolean;
            /** Directorylisted */
            directoryListed: boolean;
            /** Leadtimemin */
            leadTimeMin: number;
            /** Windowdays */
            windowDays: number;
            /** Cancelcutoffhours */
            cancelCutoffHours: number;
            payAtBooking: components["schemas"]["PayAtBooking"];
            /** Paymentaccountid */
            paymentAccountId: string | null;
            /** Taxrateppm */
            taxRatePpm: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Currencysymbol */
            readonly currencySymbol: string;
            /**
             * Currencyprecision
             * @description The number of decimal digits in the currency's minor unit.
             */
            readonly currencyPrecision: number;
        };
        /**
         * BusinessUpdate
         * @description An omitted field keeps its stored value.
         */
        BusinessUpdate: {
            /**
             * Name
             * @default
             */
            name: string;
            /**
             * Timezone
             * @default
             */
            timeZone: string;
            /**
             * Currency
             * @default
             */
            currency: string;
            /**
             * Countrycode
             * @default
             */
            countryCode: string;
            /**
             * Slug
             * @default
             */
            slug: string;
            /**
             * Description
             * @default
             */
            description: string;
            /**
             * Streetaddress
             * @default
             */
            streetAddress: string;
            /**
             * City
             * @default
             */
            city: string;
            /**
             * Region
             * @default
             */
            region: string;
            /**
             * Postalcode
             * @default
             */
            postalCode: string;
            /** Phone */
            phone?: string | null;
            /** Contactemail */
            contactEmail?: string | null;
            /**
             * Contactmessage
             * @default
             */
            contactMessage: string;
            /**
             * Consenttext
             * @default
             */
            consentText: string;
            /**
             * Ispublished
             * @default false
             */
            isPublished: boolean;
            /**
             * Directorylisted
             * @default false
             */
            directoryListed: boolean;
            /**
             * Leadtimemin
             * @default 0
             */
            leadTimeMin: number;
            /**
             * Windowdays
             * @default 1
             */
            windowDays: number;
            /**
             * Cancelcutoffhours
             * @default 0
             */
            cancelCutoffHours: number;
            /** @default none */
            payAtBooking: components["schemas"]["PayAtBooking"];
            /**
             * Taxrateppm
             * @default 0
             */
            taxRatePpm: number;
        };
        /** CalendarFeedResponse */
        CalendarFeedResponse: {
            /**
             * Createdat
             * @description Null while the member has no feed.
             */
            createdAt: string | null;
        };
        /** CalendarFeedUrlResponse */
        CalendarFeedUrlResponse: {
            /** Url */
            url: string;
        };
        /** CheckoutResponse */
        CheckoutResponse: {
            /** Pricecents */
            priceCents: number;
            /** Discountcents */
            discountCents: number;
            /** Taxcents */
            taxCents: number;
            /** Taxrateppm */
            taxRatePpm: number;
            /**
             * Duecents
             * @description The balance that no pending charge reserves. Zero once cancelled.
             */
            dueCents: number;
            /**
             * Reopeningrefundids
             * @description The refunds among payments that add to the balance.
             */
            reopeningRefundIds: string[];
            /** Tipoptions */
            tipOptions: components["schemas"]["TipOption"][];
            /**
             * Payments
             * @description The appointment's payments, oldest first.
             */
            payments: components["schemas"]["PaymentResponse"][];
        };
        /** ClientCounts */
        ClientCounts: {
            /** Activecount */
            activeCount: number;
            /**
             * Deletedcount
             * @description 0 for a partial member, who cannot list deleted clients.
             */
            deletedCount: number;
        };
        /** ClientImport */
        ClientImport: {
            /** Rows */
            rows: components["schemas"]["ImportRow"][];
            duplicateStrategy: components["schemas"]["DuplicateStrategy"];
            /**
             * Isdryrun
             * @default false
             */
            isDryRun: boolean;
        };
        /**
         * ClientResponse
         * @description The visit statistics cover only the appointments that the requesting member may see.
         */
        ClientResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Businessid
             * Format: uuid
             */
            businessId: string;
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            /** Fullname */
            fullName: string;
            /** Email */
            email: string | null;
            /** Phone */
            phone: string | null;
            /** Notes */
            notes: string;
            /** Medicalalerts */
            medicalAlerts: string;
            /** Reportedalerts */
            reportedAlerts: string;
            /** Intakesubmittedat */
            intakeSubmittedAt: string | null;
            /** Smsoptin */
            smsOptIn: boolean;
            /** Emailoptin */
            emailOptIn: boolean;
            /** Ownermemberid */
            ownerMemberId: string | null;
            /** Version */
            version: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Visitcount */
            visitCount: number;
            /** Noshowcount */
            noShowCount: number;
            /** Paidcents */
            paidCents: number;
            /**
             * Duecents
             * @description The unpaid balance of completed appointments.
             */
            dueCents: number;
            /** Lastvisitat */
            lastVisitAt: string | null;
            /** Nextvisitat */
            nextVisitAt: string | null;
            /**
             * Lastserviceid
             * @description Of the latest appointment that is not cancelled.
             */
            lastServiceId: string | null;
            /**
             * Lastmemberid
             * @description Of the latest appointment that is not cancelled.
             */
            lastMemberId: string | null;
        };
        /**
         * ClientUpsert
         * @description On update, an omitted optional field keeps its stored value.
         */
        ClientUpsert: {
            /** Firstname */
            firstName: string;
            /**
             * Version
             * @description 0 creates the client.
             */
            version: number;
            /**
             * Lastname
             * @default
             */
            lastName: string;
            /** Email */
            email?: string | null;
            /** Phone */
            phone?: string | null;
            /**
             * Notes
             * @default
             */
            notes: string;
            /**
             * Medicalalerts
             * @default
             */
            medicalAlerts: string;
            /**
             * Smsoptin
             * @default false
             */
            smsOptIn: boolean;
            /**
             * Emailoptin
             * @default true
             */
            emailOptIn: boolean;
            /**
             * Ownermemberid
             * @description Only full access can change it.
             */
            ownerMemberId?: string | null;
        };
        /** ClosureResponse */
        ClosureResponse: {
            /**
             * Affectedappointments
             * @description Upcoming appointments in the period.
             */
            affectedAppointments: components["schemas"]["AppointmentResponse"][];
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /**
             * Reason
             * @default
             */
            reason: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** CodeSignInRequest */
        CodeSignInRequest: {
            /** Email */
            email: string;
            /** Code */
            code: string;
        };
        /** ColleagueOpeningResponse */
        ColleagueOpeningResponse: {
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /** Membername */
            memberName: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
        };
        /**
         * ConflictKind
         * @enum {string}
         */
        ConflictKind: "appointment" | "buffer" | "hold" | "time_off" | "outside_hours";
        /** ConflictResponse */
        ConflictResponse: {
            kind: components["schemas"]["ConflictKind"];
            /** Startsat */
            startsAt?: string | null;
            /** Endsat */
            endsAt?: string | null;
            /** Blockeduntil */
            blockedUntil?: string | null;
            /**
             * Label
             * @description The appointment's client name, or the reason for time off.
             */
            label?: string | null;
        };
        /** DayOpeningsResponse */
        DayOpeningsResponse: {
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /** Starts */
            starts: string[];
        };
        /** DeviceResponse */
        DeviceResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Isbrowser */
            isBrowser: boolean;
            /** Iscurrent */
            isCurrent: boolean;
            /**
             * Lastusedat
             * Format: date-time
             */
            lastUsedAt: string;
        };
        /** DiscountUpdate */
        DiscountUpdate: {
            /**
             * Discountcents
             * @default 0
             */
            discountCents: number;
            /**
             * Percent
             * @description Of the price. Replaces discountCents.
             */
            percent?: number | null;
        };
        /** DuplicateRow */
        DuplicateRow: {
            /** Rowindex */
            rowIndex: number;
            /** Existingname */
            existingName: string;
            /**
             * Matchedfield
             * @enum {string}
             */
            matchedField: "email" | "phone";
            /** Hasdifferentname */
            hasDifferentName: boolean;
        };
        /**
         * DuplicateStrategy
         * @enum {string}
         */
        DuplicateStrategy: "skip" | "merge";
        /** EmailCorrection */
        EmailCorrection: {
            /**
             * Currentpassword
             * @description Ignored when the account has no password.
             * @default
             */
            currentPassword: string;
            /** Email */
            email: string;
        };
        /** EmailRequest */
        EmailRequest: {
            /** Email */
            email: string;
        };
        /** EmailVerification */
        EmailVerification: {
            /** Code */
            code: string;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Fielderrors */
            fieldErrors?: {
                [key: string]: string;
            } | null;
        };
        /**
         * FollowingVisitsResponse
         * @description Totals over one booked visit and the booked visits after it in its series.
         */
        FollowingVisitsResponse: {
            /** Visitcount */
            visitCount: number;
            /** Paidcents */
            paidCents: number;
        };
        /**
         * FollowingVisitsUpdate
         * @description The fields that differ from the stored appointment are also applied to the following visits.
         */
        FollowingVisitsUpdate: {
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Serviceid
             * Format: uuid
             */
            serviceId: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            source: components["schemas"]["AppointmentSource"];
            /**
             * Note
             * @description Null keeps the stored note.
             */
            note?: string | null;
            /**
             * Durationmin
             * @description Null keeps it, or takes a new service's.
             */
            durationMin?: number | null;
            /**
             * Pricecents
             * @description Null keeps it, or takes a new service's.
             */
            priceCents?: number | null;
            /**
             * Overrideconflict
             * @default false
             */
            overrideConflict: boolean;
            /**
             * Notifyclient
             * @default true
             */
            notifyClient: boolean;
            /**
             * Version
             * @description 0 creates the appointment.
             */
            version: number;
            /**
             * Adjustments
             * @default []
             */
            adjustments: components["schemas"]["VisitAdjustment"][];
        };
        /** GroupTotals */
        GroupTotals: {
            /** Servicecents */
            serviceCents: number;
            /** Taxcents */
            taxCents: number;
            /** Tipcents */
            tipCents: number;
            /** Refundcents */
            refundCents: number;
            /**
             * Refundedtaxcents
             * @description Included in refundCents.
             */
            refundedTaxCents: number;
            /**
             * Refundedtipcents
             * @description Included in refundCents.
             */
            refundedTipCents: number;
            /** Netcents */
            netCents: number;
            /**
             * Key
             * @description A member id, service id or method. Null for payments with no appointment.
             */
            key: string | null;
            /** Name */
            name: string | null;
        };
        /** ImportReport */
        ImportReport: {
            /**
             * Createdcount
             * @default 0
             */
            createdCount: number;
            /**
             * Mergedcount
             * @default 0
             */
            mergedCount: number;
            /**
             * Skippedcount
             * @default 0
             */
            skippedCount: number;
            /** Failedrows */
            failedRows?: components["schemas"]["RowProblem"][];
            /**
             * Warningrows
             * @description Imported without an unusable value.
             */
            warningRows?: components["schemas"]["RowProblem"][];
            /** Duplicaterows */
            duplicateRows?: components["schemas"]["DuplicateRow"][];
        };
        /** ImportRow */
        ImportRow: {
            /**
             * Firstname
             * @default
             */
            firstName: string;
            /**
             * Lastname
             * @default
             */
            lastName: string;
            /**
             * Email
             * @default
             */
            email: string;
            /**
             * Phone
             * @default
             */
            phone: string;
            /**
             * Notes
             * @default
             */
            notes: string;
            /**
             * Medicalalerts
             * @default
             */
            medicalAlerts: string;
            /**
             * Isdistinctclient
             * @description For a duplicate with another first name: true creates it, false applies duplicateStrategy, and null skips it.
             */
            isDistinctClient?: boolean | null;
        };
        /** IntakeFormResponse */
        IntakeFormResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Conditions */
            conditions: string[];
            /** Healthnotes */
            healthNotes: string;
            /** Medications */
            medications: string;
            /** Allergies */
            allergies: string;
            pregnancy: components["schemas"]["Pregnancy"];
            /** Duedate */
            dueDate: string | null;
            /** Focusareas */
            focusAreas: string[];
            /** Avoidedareas */
            avoidedAreas: string[];
            pressure: components["schemas"]["Pressure"] | null;
            /** Sessionnotes */
            sessionNotes: string;
            /** Emergencyname */
            emergencyName: string;
            /** Emergencyphone */
            emergencyPhone: string | null;
            /**
             * Consenttext
             * @description The text that was signed.
             */
            consentText: string;
            /** Signature */
            signature: string;
            /**
             * Alerts
             * @description The flagged answers.
             */
            alerts: string[];
            /**
             * Showsalerts
             * @description Whether the client's reportedAlerts includes alerts.
             */
            showsAlerts: boolean;
            /** Isfromappointmentlink */
            isFromAppointmentLink: boolean;
        };
        /** IntakeLinkRequest */
        IntakeLinkRequest: {
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Sendsemail
             * @default false
             */
            sendsEmail: boolean;
            /**
             * Appointmentid
             * @description Lists the email among its messages.
             */
            appointmentId?: string | null;
        };
        /** IntakeLinkResponse */
        IntakeLinkResponse: {
            /** Url */
            url: string;
        };
        /** IntakeSettingsResponse */
        IntakeSettingsResponse: {
            /**
             * Consenttext
             * @description The business's consentText, or defaultConsentText when that is blank.
             */
            consentText: string;
            /** Defaultconsenttext */
            defaultConsentText: string;
            /** Previewpath */
            previewPath: string;
        };
        /** InviteAcceptRequest */
        InviteAcceptRequest: {
            /** Invitetoken */
            inviteToken: string;
            /** Password */
            password: string;
            /** Displayname */
            displayName: string;
        };
        /** InvitePreviewResponse */
        InvitePreviewResponse: {
            /** Businessname */
            businessName: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["MemberRole"];
        };
        /** InviteRequest */
        InviteRequest: {
            /** Invitetoken */
            inviteToken: string;
        };
        /**
         * MemberRates
         * @description A rate is null when its denominator is zero.
         */
        MemberRates: {
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /** Membername */
            memberName: string;
            /**
             * Utilizationpercent
             * @description Booked minutes, of the work minutes outside time off.
             */
            utilizationPercent: number | null;
            /**
             * Noshowpercent
             * @description No-shows, of the checked-in, completed and no-show appointments.
             */
            noShowPercent: number | null;
            /**
             * Rebookingpercent
             * @description Completed visits with a later one booked 24 hours after them.
             */
            rebookingPercent: number | null;
        };
        /** MemberResponse */
        MemberResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Businessid
             * Format: uuid
             */
            businessId: string;
            /** Userid */
            userId: string | null;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["MemberRole"];
            status: components["schemas"]["MemberStatus"];
            /** Hasfullaccess */
            hasFullAccess: boolean;
            /** Color */
            color: string;
            /** Biography */
            biography: string;
            /** Licensenumber */
            licenseNumber: string;
            /** Maxdailybookedmin */
            maxDailyBookedMin: number | null;
            /** Inviteexpiresat */
            inviteExpiresAt: string | null;
        };
        /**
         * MemberRole
         * @enum {string}
         */
        MemberRole: "owner" | "full" | "partial";
        /**
         * MemberStatus
         * @enum {string}
         */
        MemberStatus: "invited" | "active" | "deactivated";
        /**
         * MemberUpsert
         * @description An invite requires email, displayName and role. On update, an omitted field keeps its stored value.
         */
        MemberUpsert: {
            /**
             * Email
             * @description Read-only once the member has an account.
             * @default
             */
            email: string;
            /**
             * Displayname
             * @default
             */
            displayName: string;
            /** @default partial */
            role: components["schemas"]["MemberRole"];
            /** @description `deactivated` deactivates; `active` reactivates. */
            status?: components["schemas"]["MemberStatus"] | null;
            /**
             * Color
             * @default #7C3AED
             */
            color: string;
            /**
             * Biography
             * @default
             */
            biography: string;
            /**
             * Licensenumber
             * @default
             */
            licenseNumber: string;
            /** Maxdailybookedmin */
            maxDailyBookedMin?: number | null;
        };
        /** MemberWorkloadResponse */
        MemberWorkloadResponse: {
            /** Futureappointmentcount */
            futureAppointmentCount: number;
        };
        /** MemberWriteResponse */
        MemberWriteResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Businessid
             * Format: uuid
             */
            businessId: string;
            /** Userid */
            userId: string | null;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["MemberRole"];
            status: components["schemas"]["MemberStatus"];
            /** Hasfullaccess */
            hasFullAccess: boolean;
            /** Color */
            color: string;
            /** Biography */
            biography: string;
            /** Licensenumber */
            licenseNumber: string;
            /** Maxdailybookedmin */
            maxDailyBookedMin: number | null;
            /** Inviteexpiresat */
            inviteExpiresAt: string | null;
            /**
             * Invitetoken
             * @description Set when this request sent an invite.
             */
            inviteToken?: string | null;
        };
        /** MembershipResponse */
        MembershipResponse: {
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /** Businessname */
            businessName: string;
            role: components["schemas"]["MemberRole"];
        };
        /** MembershipSwitchRequest */
        MembershipSwitchRequest: {
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
        };
        /**
         * MessageChannel
         * @enum {string}
         */
        MessageChannel: "email" | "sms" | "push";
        /**
         * MessageKind
         * @enum {string}
         */
        MessageKind: "confirmed" | "cancelled" | "rescheduled" | "reminder" | "receipt" | "refund_alert" | "intake_request" | "waitlist" | "support" | "account";
        /** MessageLogResponse */
        MessageLogResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            channel: components["schemas"]["MessageChannel"];
            kind: components["schemas"]["MessageKind"];
            /** Recipient */
            recipient: string;
            /** Isforstaff */
            isForStaff: boolean;
            status: components["schemas"]["MessageStatus"];
            /** Attemptcount */
            attemptCount: number;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /** Sentat */
            sentAt: string | null;
            /** Providerref */
            providerRef: string | null;
            /** Canresend */
            canResend: boolean;
        };
        /**
         * MessageStatus
         * @enum {string}
         */
        MessageStatus: "queued" | "sent" | "failed";
        /** MessageTemplates */
        MessageTemplates: {
            /**
             * Confirmation
             * @default Thank you for booking with {practice}. We look forward to seeing you.
             */
            confirmation: string;
            /**
             * Emailreminder
             * @default This is a reminder of your appointment with {therapist} on {date} at {time}. Please arrive a few minutes early, so you have time to settle in.
             */
            emailReminder: string;
            /**
             * Smsreminder
             * @default Reminder from {practice}: see you {date} at {time}. {manage_link}
             */
            smsReminder: string;
        };
        /** NotificationResponse */
        NotificationResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Appointmentid */
            appointmentId: string | null;
            kind: components["schemas"]["MessageKind"] | null;
            /** Title */
            title: string;
            /** Body */
            body: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Readat */
            readAt: string | null;
        };
        /** Page[AppointmentResponse] */
        Page_AppointmentResponse_: {
            /** Items */
            items: components["schemas"]["AppointmentResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[AvailabilityResponse] */
        Page_AvailabilityResponse_: {
            /** Items */
            items: components["schemas"]["AvailabilityResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[BookingBlockResponse] */
        Page_BookingBlockResponse_: {
            /** Items */
            items: components["schemas"]["BookingBlockResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[BusinessResponse] */
        Page_BusinessResponse_: {
            /** Items */
            items: components["schemas"]["BusinessResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[ClientResponse] */
        Page_ClientResponse_: {
            /** Items */
            items: components["schemas"]["ClientResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[DayOpeningsResponse] */
        Page_DayOpeningsResponse_: {
            /** Items */
            items: components["schemas"]["DayOpeningsResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[DeviceResponse] */
        Page_DeviceResponse_: {
            /** Items */
            items: components["schemas"]["DeviceResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[IntakeFormResponse] */
        Page_IntakeFormResponse_: {
            /** Items */
            items: components["schemas"]["IntakeFormResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[MemberRates] */
        Page_MemberRates_: {
            /** Items */
            items: components["schemas"]["MemberRates"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[MemberResponse] */
        Page_MemberResponse_: {
            /** Items */
            items: components["schemas"]["MemberResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[MessageLogResponse] */
        Page_MessageLogResponse_: {
            /** Items */
            items: components["schemas"]["MessageLogResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[NotificationResponse] */
        Page_NotificationResponse_: {
            /** Items */
            items: components["schemas"]["NotificationResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[PaymentResponse] */
        Page_PaymentResponse_: {
            /** Items */
            items: components["schemas"]["PaymentResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[ReaderResponse] */
        Page_ReaderResponse_: {
            /** Items */
            items: components["schemas"]["ReaderResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[ReassignmentProposal] */
        Page_ReassignmentProposal_: {
            /** Items */
            items: components["schemas"]["ReassignmentProposal"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[ServiceResponse] */
        Page_ServiceResponse_: {
            /** Items */
            items: components["schemas"]["ServiceResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[SessionSummary] */
        Page_SessionSummary_: {
            /** Items */
            items: components["schemas"]["SessionSummary"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[SlotResponse] */
        Page_SlotResponse_: {
            /** Items */
            items: components["schemas"]["SlotResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[SoapNoteResponse] */
        Page_SoapNoteResponse_: {
            /** Items */
            items: components["schemas"]["SoapNoteResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[SupportMessageResponse] */
        Page_SupportMessageResponse_: {
            /** Items */
            items: components["schemas"]["SupportMessageResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[TimeOffResponse] */
        Page_TimeOffResponse_: {
            /** Items */
            items: components["schemas"]["TimeOffResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[VisitPreviewResponse] */
        Page_VisitPreviewResponse_: {
            /** Items */
            items: components["schemas"]["VisitPreviewResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[WaitlistEntryResponse] */
        Page_WaitlistEntryResponse_: {
            /** Items */
            items: components["schemas"]["WaitlistEntryResponse"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /**
         * PartOfDay
         * @enum {string}
         */
        PartOfDay: "morning" | "afternoon" | "evening";
        /** PasswordConfirmation */
        PasswordConfirmation: {
            /**
             * Currentpassword
             * @description Ignored when the account has no password.
             * @default
             */
            currentPassword: string;
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /** Email */
            email: string;
            /** Code */
            code: string;
            /** Password */
            password: string;
        };
        /** PasswordUpdate */
        PasswordUpdate: {
            /**
             * Currentpassword
             * @description Ignored when the account has no password.
             * @default
             */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /**
         * PayAtBooking
         * @enum {string}
         */
        PayAtBooking: "none" | "deposit" | "full";
        /** PaymentAccountResponse */
        PaymentAccountResponse: {
            /** Hasgateway */
            hasGateway: boolean;
            /** Paymentaccountid */
            paymentAccountId: string | null;
            /**
             * Tokenizationurl
             * @description Null until cards can be charged. May be relative to the server.
             */
            tokenizationUrl: string | null;
            /**
             * Onboardingurl
             * @description Where the owner completes the connection.
             */
            onboardingUrl?: string | null;
        };
        /** PaymentCreate */
        PaymentCreate: {
            /**
             * Id
             * Format: uuid
             * @description Repeating a request with the same id never collects twice.
             */
            id: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /**
             * Amountcents
             * @description Includes tipCents.
             */
            amountCents: number;
            /**
             * Tipcents
             * @default 0
             */
            tipCents: number;
            method: components["schemas"]["PaymentMethod"];
            /** Cardtoken */
            cardToken?: string | null;
        };
        /** PaymentDetailResponse */
        PaymentDetailResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Appointmentid */
            appointmentId: string | null;
            /** Clientid */
            clientId: string | null;
            /** Originalpaymentid */
            originalPaymentId: string | null;
            /**
             * Amountcents
             * @description Positive for a refund too. Includes tipCents and taxCents.
             */
            amountCents: number;
            /** Tipcents */
            tipCents: number;
            /** Taxcents */
            taxCents: number;
            kind: components["schemas"]["PaymentKind"];
            method: components["schemas"]["PaymentMethod"];
            status: components["schemas"]["PaymentStatus"];
            /** Providerref */
            providerRef: string | null;
            /** Cardlastdigits */
            cardLastDigits: string | null;
            /** Refundreason */
            refundReason: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Clientname */
            clientName: string | null;
            /** Servicename */
            serviceName: string | null;
            /** Membername */
            memberName: string | null;
            /** Appointmentstartsat */
            appointmentStartsAt: string | null;
            /** Receiptnumber */
            receiptNumber: number | null;
            /** Refundablecents */
            refundableCents: number;
            /** Refunds */
            refunds: components["schemas"]["PaymentResponse"][];
        };
        /**
         * PaymentKind
         * @enum {string}
         */
        PaymentKind: "deposit" | "full" | "balance" | "refund";
        /**
         * PaymentMethod
         * @enum {string}
         */
        PaymentMethod: "online_card" | "in_person_card" | "reader" | "cash" | "external";
        /** PaymentReport */
        PaymentReport: {
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            totals: components["schemas"]["PaymentTotals"];
            /**
             * Priornetcents
             * @description Of the prior period, up to the same point while this one is unfinished.
             */
            priorNetCents: number;
            /**
             * Changepercent
             * @description Null unless priorNetCents is positive.
             */
            changePercent: number | null;
            /** Buckets */
            buckets: components["schemas"]["BucketTotal"][];
            /** Bymember */
            byMember: components["schemas"]["GroupTotals"][];
            /** Byservice */
            byService: components["schemas"]["GroupTotals"][];
            /** Bymethod */
            byMethod: components["schemas"]["GroupTotals"][];
        };
        /** PaymentResponse */
        PaymentResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Appointmentid */
            appointmentId: string | null;
            /** Clientid */
            clientId: string | null;
            /** Originalpaymentid */
            originalPaymentId: string | null;
            /**
             * Amountcents
             * @description Positive for a refund too. Includes tipCents and taxCents.
             */
            amountCents: number;
            /** Tipcents */
            tipCents: number;
            /** Taxcents */
            taxCents: number;
            kind: components["schemas"]["PaymentKind"];
            method: components["schemas"]["PaymentMethod"];
            status: components["schemas"]["PaymentStatus"];
            /** Providerref */
            providerRef: string | null;
            /** Cardlastdigits */
            cardLastDigits: string | null;
            /** Refundreason */
            refundReason: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Clientname */
            clientName: string | null;
            /** Servicename */
            serviceName: string | null;
            /** Membername */
            memberName: string | null;
            /** Appointmentstartsat */
            appointmentStartsAt: string | null;
            /** Receiptnumber */
            receiptNumber: number | null;
        };
        /**
         * PaymentState
         * @enum {string}
         */
        PaymentState: "unpaid" | "deposit_paid" | "paid" | "refunded";
        /**
         * PaymentStatus
         * @enum {string}
         */
        PaymentStatus: "pending" | "succeeded" | "failed";
        /**
         * PaymentTotals
         * @description Sums of succeeded payments. netCents is serviceCents + taxCents + tipCents - refundCents.
         */
        PaymentTotals: {
            /** Servicecents */
            serviceCents: number;
            /** Taxcents */
            taxCents: number;
            /** Tipcents */
            tipCents: number;
            /** Refundcents */
            refundCents: number;
            /**
             * Refundedtaxcents
             * @description Included in refundCents.
             */
            refundedTaxCents: number;
            /**
             * Refundedtipcents
             * @description Included in refundCents.
             */
            refundedTipCents: number;
            /** Netcents */
            netCents: number;
        };
        /**
         * PeriodUnit
         * @enum {string}
         */
        PeriodUnit: "day" | "week" | "month" | "year";
        /** PhotoUpload */
        PhotoUpload: {
            /**
             * Base64
             * @description A JPEG, PNG or WebP file.
             */
            base64: string;
        };
        /**
         * Pregnancy
         * @enum {string}
         */
        Pregnancy: "no" | "yes" | "possibly";
        /**
         * Pressure
         * @enum {string}
         */
        Pressure: "light" | "medium" | "firm" | "deep";
        /** PublicAppointmentResponse */
        PublicAppointmentResponse: {
            status: components["schemas"]["AppointmentStatus"];
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
        };
        /** ReadReceipt */
        ReadReceipt: {
            /**
             * Readuntil
             * Format: date-time
             * @description The createdAt of the newest item that the member has seen.
             */
            readUntil: string;
        };
        /** ReaderResponse */
        ReaderResponse: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /** Serviceuuid */
            serviceUuid: string;
            /** Characteristicuuid */
            characteristicUuid: string;
        };
        /** ReassignmentDecision */
        ReassignmentDecision: {
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /** Version */
            version: number;
            /**
             * Memberid
             * @description Null cancels the appointment and refunds what was prepaid.
             */
            memberId: string | null;
        };
        /** ReassignmentProposal */
        ReassignmentProposal: {
            appointment: components["schemas"]["AppointmentResponse"];
            /**
             * Proposedmemberid
             * @description Null proposes a cancellation.
             */
            proposedMemberId: string | null;
            /**
             * Freememberids
             * @description The colleagues who offer the service and are free at that time.
             */
            freeMemberIds: string[];
            /**
             * Islimitedbyblock
             * @description Whether a booking block removed a colleague from freeMemberIds.
             */
            isLimitedByBlock: boolean;
            /** Hasclientemail */
            hasClientEmail: boolean;
        };
        /** ReceiptRecipient */
        ReceiptRecipient: {
            /**
             * Email
             * @description Null selects the client's address.
             */
            email?: string | null;
        };
        /** RefundCreate */
        RefundCreate: {
            /**
             * Id
             * Format: uuid
             * @description Repeating a request with the same id never refunds twice.
             */
            id: string;
            /**
             * Amountcents
             * @description Null refunds all that remains.
             */
            amountCents?: number | null;
            /** Reason */
            reason?: string | null;
        };
        /** ReminderSettingsResponse */
        ReminderSettingsResponse: {
            /**
             * Isemailenabled
             * @default true
             */
            isEmailEnabled: boolean;
            /**
             * Issmsenabled
             * @default true
             */
            isSmsEnabled: boolean;
            /** Emailoffsetsmin */
            emailOffsetsMin: number[];
            /** Smsoffsetsmin */
            smsOffsetsMin: number[];
            /**
             * @default {
             *       "confirmation": "Thank you for booking with {practice}. We look forward to seeing you.",
             *       "emailReminder": "This is a reminder of your appointment with {therapist} on {date} at {time}. Please arrive a few minutes early, so you have time to settle in.",
             *       "smsReminder": "Reminder from {practice}: see you {date} at {time}. {manage_link}"
             *     }
             */
            templates: components["schemas"]["MessageTemplates"];
            /**
             * Businessid
             * Format: uuid
             */
            businessId: string;
            /**
             * Issmsavailable
             * @description False when the server has no SMS gateway.
             */
            isSmsAvailable: boolean;
            /**
             * Maxoffsetcount
             * @default 5
             */
            maxOffsetCount: number;
            /**
             * Placeholderexamples
             * @description Each placeholder's name, with a value for previews.
             */
            placeholderExamples: {
                [key: string]: string;
            };
        };
        /** ReminderSettingsUpdate */
        ReminderSettingsUpdate: {
            /**
             * Isemailenabled
             * @default true
             */
            isEmailEnabled: boolean;
            /**
             * Issmsenabled
             * @default true
             */
            isSmsEnabled: boolean;
            /** Emailoffsetsmin */
            emailOffsetsMin: number[];
            /** Smsoffsetsmin */
            smsOffsetsMin: number[];
            /**
             * @default {
             *       "confirmation": "Thank you for booking with {practice}. We look forward to seeing you.",
             *       "emailReminder": "This is a reminder of your appointment with {therapist} on {date} at {time}. Please arrive a few minutes early, so you have time to settle in.",
             *       "smsReminder": "Reminder from {practice}: see you {date} at {time}. {manage_link}"
             *     }
             */
            templates: components["schemas"]["MessageTemplates"];
        };
        /** RescheduleRequest */
        RescheduleRequest: {
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
        };
        /**
         * RevisionsResponse
         * @description A revision is an opaque value that changes when the records that it covers do.
         */
        RevisionsResponse: {
            /**
             * Clientpartitions
             * @description By the first digit of the clients' ids.
             */
            clientPartitions: {
                [key: string]: string;
            };
            /**
             * Upcomingclients
             * @description By client id. Covers their appointments and SOAP notes.
             */
            upcomingClients: {
                [key: string]: string;
            };
            /**
             * Intakeforms
             * @description By the id of each upcoming client who has a form.
             */
            intakeForms: {
                [key: string]: string;
            };
        };
        /** RowProblem */
        RowProblem: {
            /** Rowindex */
            rowIndex: number;
            /** Reason */
            reason: string;
        };
        /** SavedTimeOffResponse */
        SavedTimeOffResponse: {
            /**
             * Affectedappointments
             * @description Upcoming appointments in the period.
             */
            affectedAppointments: components["schemas"]["AppointmentResponse"][];
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /**
             * Reason
             * @default
             */
            reason: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Closureid
             * @description Set when the whole practice is closed.
             */
            closureId: string | null;
        };
        /** SeriesCreate */
        SeriesCreate: {
            /** Intervalweeks */
            intervalWeeks: number;
            /**
             * Visitcount
             * @description Includes skipped visits.
             */
            visitCount: number;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Serviceid
             * Format: uuid
             */
            serviceId: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            source: components["schemas"]["AppointmentSource"];
            /**
             * Note
             * @description Null keeps the stored note.
             */
            note?: string | null;
            /**
             * Durationmin
             * @description Null keeps it, or takes a new service's.
             */
            durationMin?: number | null;
            /**
             * Pricecents
             * @description Null keeps it, or takes a new service's.
             */
            priceCents?: number | null;
            /**
             * Overrideconflict
             * @default false
             */
            overrideConflict: boolean;
            /**
             * Notifyclient
             * @default true
             */
            notifyClient: boolean;
            /**
             * Adjustments
             * @default []
             */
            adjustments: components["schemas"]["VisitAdjustment"][];
        };
        /** SeriesResponse */
        SeriesResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Intervalweeks */
            intervalWeeks: number;
        };
        /** ServiceResponse */
        ServiceResponse: {
            /** Name */
            name: string;
            /**
             * Description
             * @default
             */
            description: string;
            /** Durationmin */
            durationMin: number;
            /** Buffermin */
            bufferMin: number;
            /** Pricecents */
            priceCents: number;
            /** Depositcents */
            depositCents?: number | null;
            /** Onlinebookable */
            onlineBookable: boolean;
            /** Memberids */
            memberIds: string[];
            /**
             * Archived
             * @default false
             */
            archived: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Businessid
             * Format: uuid
             */
            businessId: string;
        };
        /** ServiceUpsert */
        ServiceUpsert: {
            /** Name */
            name: string;
            /**
             * Description
             * @default
             */
            description: string;
            /** Durationmin */
            durationMin: number;
            /** Buffermin */
            bufferMin: number;
            /** Pricecents */
            priceCents: number;
            /** Depositcents */
            depositCents?: number | null;
            /** Onlinebookable */
            onlineBookable: boolean;
            /** Memberids */
            memberIds: string[];
            /**
             * Archived
             * @default false
             */
            archived: boolean;
        };
        /** SessionRenewal */
        SessionRenewal: {
            /**
             * Devicename
             * @default
             */
            deviceName: string;
        };
        /** SessionResponse */
        SessionResponse: {
            member: components["schemas"]["MemberResponse"];
            business: components["schemas"]["BusinessResponse"];
        };
        /**
         * SessionSummary
         * @description What a list shows of an appointment, or of the note on it.
         */
        SessionSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Clientname */
            clientName: string;
            /** Servicename */
            serviceName: string;
            /** Membername */
            memberName: string;
        };
        /** SignInRequest */
        SignInRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** SignInResponse */
        SignInResponse: {
            member: components["schemas"]["MemberResponse"];
            business: components["schemas"]["BusinessResponse"];
            /** Token */
            token: string;
        };
        /** SignUpRequest */
        SignUpRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
            /** Displayname */
            displayName: string;
            business: components["schemas"]["BusinessCreate"];
        };
        /** SignatureRequest */
        SignatureRequest: {
            /** Version */
            version: number;
        };
        /**
         * SlotCheckResponse
         * @description The two alternatives are null when conflicts is empty.
         */
        SlotCheckResponse: {
            /** Conflicts */
            conflicts: components["schemas"]["ConflictResponse"][];
            /** Nearestfreestart */
            nearestFreeStart?: string | null;
            colleagueOpening?: components["schemas"]["ColleagueOpeningResponse"] | null;
        };
        /** SlotResponse */
        SlotResponse: {
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
        };
        /** SoapNoteContent */
        SoapNoteContent: {
            /**
             * Subjective
             * @default
             */
            subjective: string;
            /**
             * Objective
             * @default
             */
            objective: string;
            /**
             * Assessment
             * @default
             */
            assessment: string;
            /**
             * Plan
             * @default
             */
            plan: string;
            /**
             * Bodyareas
             * @default []
             * @example [
             *       "neck",
             *       "left_shoulder"
             *     ]
             */
            bodyAreas: string[];
            pressure?: components["schemas"]["Pressure"] | null;
        };
        /** SoapNoteCounts */
        SoapNoteCounts: {
            /** Unwrittencount */
            unwrittenCount: number;
            /** Draftcount */
            draftCount: number;
        };
        /**
         * SoapNoteResponse
         * @description memberId and memberName are the author's.
         */
        SoapNoteResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Clientname */
            clientName: string;
            /** Servicename */
            serviceName: string;
            /** Membername */
            memberName: string;
            /** Subjective */
            subjective: string;
            /** Objective */
            objective: string;
            /** Assessment */
            assessment: string;
            /** Plan */
            plan: string;
            /** Bodyareas */
            bodyAreas: string[];
            pressure: components["schemas"]["Pressure"] | null;
            status: components["schemas"]["SoapNoteStatus"];
            /** Signedat */
            signedAt: string | null;
            /** Addenda */
            addenda: components["schemas"]["Addendum"][];
            /** Version */
            version: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * SoapNoteStatus
         * @enum {string}
         */
        SoapNoteStatus: "draft" | "signed";
        /**
         * SoapNoteUpsert
         * @description On update, an omitted optional field keeps its stored value.
         */
        SoapNoteUpsert: {
            /**
             * Subjective
             * @default
             */
            subjective: string;
            /**
             * Objective
             * @default
             */
            objective: string;
            /**
             * Assessment
             * @default
             */
            assessment: string;
            /**
             * Plan
             * @default
             */
            plan: string;
            /**
             * Bodyareas
             * @default []
             * @example [
             *       "neck",
             *       "left_shoulder"
             *     ]
             */
            bodyAreas: string[];
            pressure?: components["schemas"]["Pressure"] | null;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /**
             * Clientid
             * @description When set, it must be the appointment's client.
             */
            clientId?: string | null;
            /**
             * Version
             * @description 0 creates the note.
             */
            version: number;
            /** @description The content before this edit. When set, version is ignored and concurrent edits are merged. */
            baseContent?: components["schemas"]["SoapNoteContent"] | null;
        };
        /** StatusOptions */
        StatusOptions: {
            /** Version */
            version: number;
            /** Cancelreason */
            cancelReason?: string | null;
            /**
             * Refundprepayment
             * @default false
             */
            refundPrepayment: boolean;
            /**
             * Notifyclient
             * @default true
             */
            notifyClient: boolean;
        };
        /** StatusUpdate */
        StatusUpdate: {
            /** Version */
            version: number;
            /** Cancelreason */
            cancelReason?: string | null;
            /**
             * Refundprepayment
             * @default false
             */
            refundPrepayment: boolean;
            /**
             * Notifyclient
             * @default true
             */
            notifyClient: boolean;
            /** @description The next status, or previousStatus to undo. */
            status: components["schemas"]["AppointmentStatus"];
            /**
             * Overrideconflict
             * @default false
             */
            overrideConflict: boolean;
        };
        /** SupportMessageCreate */
        SupportMessageCreate: {
            /**
             * Id
             * Format: uuid
             * @description A retry repeats the id, and sends nothing twice.
             */
            id?: string;
            /** Text */
            text: string;
        };
        /** SupportMessageResponse */
        SupportMessageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Agentname
             * @description Null for the member's own messages.
             */
            agentName: string | null;
            /** Text */
            text: string;
            /** Isemailed */
            isEmailed: boolean;
            /** Isunread */
            isUnread: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** SupportStatusResponse */
        SupportStatusResponse: {
            /** Isagentonline */
            isAgentOnline: boolean;
            /** Unreadcount */
            unreadCount: number;
            /** Supportemail */
            supportEmail: string;
        };
        /** TimeOffPeriod */
        TimeOffPeriod: {
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /**
             * Reason
             * @default
             */
            reason: string;
        };
        /** TimeOffResponse */
        TimeOffResponse: {
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /**
             * Reason
             * @default
             */
            reason: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Closureid
             * @description Set when the whole practice is closed.
             */
            closureId: string | null;
        };
        /** TimeOffUpsert */
        TimeOffUpsert: {
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /**
             * Reason
             * @default
             */
            reason: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
        };
        /** TipOption */
        TipOption: {
            /** Percent */
            percent: number;
            /** Tipcents */
            tipCents: number;
        };
        /** VisitAdjustment */
        VisitAdjustment: {
            /** Seriesindex */
            seriesIndex: number;
            /**
             * Startsat
             * @description Null skips a new visit, and leaves an existing one unchanged.
             */
            startsAt: string | null;
        };
        /** VisitPreviewResponse */
        VisitPreviewResponse: {
            /** Seriesindex */
            seriesIndex: number;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Durationmin */
            durationMin: number;
            /** Conflicts */
            conflicts: components["schemas"]["ConflictResponse"][];
        };
        /** WaitlistEntryResponse */
        WaitlistEntryResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Serviceid
             * Format: uuid
             */
            serviceId: string;
            /** Memberid */
            memberId: string | null;
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            /** Email */
            email: string;
            /** Phone */
            phone: string | null;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            partOfDay: components["schemas"]["PartOfDay"] | null;
            /** Lastnotifiedat */
            lastNotifiedAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * WaitlistEntryUpsert
         * @description A null memberId or partOfDay means any.
         */
        WaitlistEntryUpsert: {
            /**
             * Serviceid
             * Format: uuid
             */
            serviceId: string;
            /** Memberid */
            memberId?: string | null;
            /** Firstname */
            firstName: string;
            /**
             * Lastname
             * @default
             */
            lastName: string;
            /** Email */
            email: string;
            /** Phone */
            phone?: string | null;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            partOfDay?: components["schemas"]["PartOfDay"] | null;
        };
        /** WorkHoursRange */
        WorkHoursRange: {
            /**
             * Weekday
             * @description 0 is Sunday.
             */
            weekday: number;
            /** Startmin */
            startMin: number;
            /** Endmin */
            endMin: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    updateBusiness: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                business_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BusinessUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BusinessResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteBusiness: {
        parameters: {
            query: {
                name: string;
            };
            header?: never;
            path: {
                business_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listDevices: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_DeviceResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signOutDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                device_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updatePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    correctEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailCorrection"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestVerificationCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailVerification"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordConfirmation"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listAppointments: {
        parameters: {
            query?: {
                /** @description Selects appointments that end after this. */
                rangeStart?: string | null;
                /** @description Selects appointments that start before this. */
                rangeEnd?: string | null;
                clientId?: string | null;
                memberId?: string | null;
                isDescending?: boolean;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AppointmentResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAppointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AppointmentResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upsertAppointment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppointmentUpsert"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AppointmentResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateAppointmentStatus: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StatusUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AppointmentResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    checkSlot: {
        parameters: {
            query: {
                serviceId: string;
                /** @description Defaults to what a save would store. */
                durationMin?: number | null;
                /** @description The appointment being saved, which is not busy. */
                appointmentId?: string | null;
                memberId: string;
                startsAt: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SlotCheckResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listOpenings: {
        parameters: {
            query: {
                serviceId: string;
                /** @description Defaults to what a save would store. */
                durationMin?: number | null;
                /** @description The appointment being saved, which is not busy. */
                appointmentId?: string | null;
                startDate: string;
                dayCount?: number;
                /** @description Defaults to all members who offer the service. */
                memberId?: string | null;
                dayPart?: components["schemas"]["PartOfDay"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_DayOpeningsResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signInWithCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeSignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    previewInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitePreviewResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acceptInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteAcceptRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    renewSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionRenewal"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    switchMembership: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MembershipSwitchRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acceptInviteWithSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelPublicAppointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                manage_token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PublicAppointmentResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reschedulePublicAppointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                manage_token: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RescheduleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PublicAppointmentResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPublicSlots: {
        parameters: {
            query: {
                serviceId: string;
                memberId?: string | null;
                startDate: string;
                endDate: string;
            };
            header?: never;
            path: {
                slug: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SlotResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createPublicBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slug: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BookingRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingResponse"];
                };
            };
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listBookingBlocks: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BookingBlockResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upsertBookingBlock: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                block_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BookingBlockUpsert"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingBlockResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteBookingBlock: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                block_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getBookingPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingPageResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateBookingPagePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhotoUpload"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BusinessResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteBookingPagePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listBusinesses: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BusinessResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarFeedResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarFeedUrlResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    downloadCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                feed_token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listClients: {
        parameters: {
            query?: {
                query?: string;
                isDeleted?: boolean;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ClientResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getClientCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientCounts"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportClients: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    importClients: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClientImport"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getClient: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upsertClient: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClientUpsert"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteClient: {
        parameters: {
            query?: {
                cancelFutureAppointments?: boolean;
                refundPrepayment?: boolean;
                notifyClient?: boolean;
            };
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    restoreClient: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    checkHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: string;
                    };
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listIntakeForms: {
        parameters: {
            query: {
                clientId: string;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_IntakeFormResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateAlertVisibility: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AlertVisibility"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IntakeFormResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createIntakeLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IntakeLinkRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IntakeLinkResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getIntakeSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IntakeSettingsResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listMembers: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MemberResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getMemberWorkload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberWorkloadResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upsertMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MemberUpsert"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberWriteResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resendInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberWriteResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revokeInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listMessageLogs: {
        parameters: {
            query?: {
                appointmentId?: string | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MessageLogResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resendMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                message_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageLogResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getReminderSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReminderSettingsResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateReminderSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReminderSettingsUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReminderSettingsResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_NotificationResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadReceipt"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPaymentAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentAccountResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    connectPaymentAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentAccountResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listReaders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReaderResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getCheckout: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckoutResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateDiscount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DiscountUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckoutResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    emailReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReceiptRecipient"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceiptRecipient"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPayments: {
        parameters: {
            query?: {
                appointmentId?: string | null;
                clientId?: string | null;
                /** @description Local and inclusive. */
                startDate?: string | null;
                /** @description Local and inclusive. */
                endDate?: string | null;
                /** @description False omits failed charges, but not failed refunds. */
                includeDeclined?: boolean;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PaymentResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createPayment: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PaymentCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPayment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                payment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentDetailResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refundPayment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                payment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefundCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listReassignmentProposals: {
        parameters: {
            query?: {
                /** @description Absent means every member. */
                memberId?: string | null;
                /** @description Absent means from now. */
                startsAt?: string | null;
                /** @description Absent means without end. */
                endsAt?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReassignmentProposal_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    applyBulkReassignment: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkReassignment"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkReassignmentResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPaymentReport: {
        parameters: {
            query: {
                period: components["schemas"]["PeriodUnit"];
                date: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentReport"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportPayments: {
        parameters: {
            query: {
                period: components["schemas"]["PeriodUnit"];
                date: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listMemberRates: {
        parameters: {
            query: {
                period: components["schemas"]["PeriodUnit"];
                date: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MemberRates_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listAvailability: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AvailabilityResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAvailability: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AvailabilityResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateAvailability: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AvailabilityUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AvailabilityResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listTimeOff: {
        parameters: {
            query?: {
                rangeStart?: string | null;
                rangeEnd?: string | null;
                memberId?: string | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TimeOffResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTimeOff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                time_off_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeOffResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upsertTimeOff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                time_off_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TimeOffUpsert"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedTimeOffResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteTimeOff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                time_off_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upsertClosure: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                closure_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TimeOffPeriod"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClosureResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteClosure: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                closure_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    previewSeries: {
        parameters: {
            query: {
                intervalWeeks: number;
                /** @description Includes skipped visits. */
                visitCount: number;
                serviceId: string;
                memberId: string;
                startsAt: string;
                durationMin?: number | null;
                adjustments: string;
            };
            header?: never;
            path: {
                series_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_VisitPreviewResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createSeries: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                series_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SeriesCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SeriesResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getFollowingVisits: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FollowingVisitsResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateFollowingVisits: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FollowingVisitsUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    previewFollowingVisits: {
        parameters: {
            query: {
                serviceId: string;
                memberId: string;
                startsAt: string;
                durationMin?: number | null;
                adjustments: string;
            };
            header?: never;
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_VisitPreviewResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelFollowingVisits: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StatusOptions"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listServices: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ServiceResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upsertService: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                service_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ServiceUpsert"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ServiceResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listSoapNotes: {
        parameters: {
            query?: {
                clientId?: string | null;
                memberId?: string | null;
                status?: components["schemas"]["SoapNoteStatus"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SoapNoteResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listUnwrittenSessions: {
        parameters: {
            query?: {
                memberId?: string | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SessionSummary_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSoapNoteCounts: {
        parameters: {
            query?: {
                memberId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SoapNoteCounts"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportSoapNotes: {
        parameters: {
            query: {
                clientId: string;
                startDate?: string | null;
                /** @description Inclusive. */
                endDate?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSoapNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SoapNoteResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upsertSoapNote: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SoapNoteUpsert"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SoapNoteResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteSoapNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signSoapNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignatureRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SoapNoteResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    addSoapNoteAddendum: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddendumRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SoapNoteResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSupportStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupportStatusResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listSupportMessages: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SupportMessageResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sendSupportMessage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SupportMessageCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupportMessageResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markSupportMessagesRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadReceipt"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sendSupportEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SupportMessageCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getRevisions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RevisionsResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPartitionClients: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                partition: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ClientResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listWaitlistEntries: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_WaitlistEntryResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upsertWaitlistEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WaitlistEntryUpsert"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WaitlistEntryResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteWaitlistEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
