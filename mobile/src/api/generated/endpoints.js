// Generated from backend/openapi.json by `npm run generate:api`.
import { baseApi as api } from "../baseApi";
export const addTagTypes = [
    "businesses",
    "account",
    "members",
    "appointments",
    "clients",
    "services",
    "payments",
    "availability",
    "intake_forms",
    "message_logs",
    "reminder_settings",
    "notifications",
    "soap_notes",
    "support",
    "waitlist",
];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
        deleteBusiness: build.mutation({
            query: (queryArg) => ({
                url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}`,
                method: "DELETE",
                params: {
                    name: queryArg.name,
                },
            }),
            invalidatesTags: ["businesses"],
        }),
        updateBusiness: build.mutation({
            query: (queryArg) => ({
                url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}`,
                method: "PUT",
                body: queryArg.businessUpdate,
            }),
            invalidatesTags: ["businesses"],
        }),
        listDevices: build.query({
            query: (queryArg) => ({
                url: `/account/devices`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["account"],
        }),
        signOutDevice: build.mutation({
            query: (queryArg) => ({
                url: `/account/devices/${encodeURIComponent(String(queryArg.deviceId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["account"],
        }),
        getAccount: build.query({
            query: () => ({ url: `/account` }),
            providesTags: ["account", "businesses", "members"],
        }),
        updatePassword: build.mutation({
            query: (queryArg) => ({
                url: `/account/password`,
                method: "PUT",
                body: queryArg.passwordUpdate,
            }),
            invalidatesTags: ["account"],
        }),
        correctEmail: build.mutation({
            query: (queryArg) => ({
                url: `/account/email`,
                method: "PUT",
                body: queryArg.emailCorrection,
            }),
            invalidatesTags: ["account", "members"],
        }),
        requestVerificationCode: build.mutation({
            query: () => ({ url: `/account/email/code`, method: "POST" }),
            invalidatesTags: [],
        }),
        verifyEmail: build.mutation({
            query: (queryArg) => ({
                url: `/account/email/verify`,
                method: "POST",
                body: queryArg.emailVerification,
            }),
            invalidatesTags: ["account"],
        }),
        deleteAccount: build.mutation({
            query: (queryArg) => ({
                url: `/account/delete`,
                method: "POST",
                body: queryArg.passwordConfirmation,
            }),
            invalidatesTags: ["members"],
        }),
        listAppointments: build.query({
            query: (queryArg) => ({
                url: `/appointments`,
                params: {
                    rangeStart: queryArg.rangeStart,
                    rangeEnd: queryArg.rangeEnd,
                    clientId: queryArg.clientId,
                    memberId: queryArg.memberId,
                    isDescending: queryArg.isDescending,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["appointments", "clients", "members", "services"],
        }),
        getAppointment: build.query({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}`,
            }),
            providesTags: ["appointments", "clients", "members", "services"],
        }),
        upsertAppointment: build.mutation({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}`,
                method: "PUT",
                body: queryArg.appointmentUpsert,
                headers: {
                    "Idempotency-Key": queryArg["Idempotency-Key"],
                },
            }),
            invalidatesTags: ["appointments"],
        }),
        updateAppointmentStatus: build.mutation({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/status`,
                method: "POST",
                body: queryArg.statusUpdate,
                headers: {
                    "Idempotency-Key": queryArg["Idempotency-Key"],
                },
            }),
            invalidatesTags: ["appointments", "payments"],
        }),
        checkSlot: build.query({
            query: (queryArg) => ({
                url: `/slots/check`,
                params: {
                    serviceId: queryArg.serviceId,
                    durationMin: queryArg.durationMin,
                    appointmentId: queryArg.appointmentId,
                    memberId: queryArg.memberId,
                    startsAt: queryArg.startsAt,
                },
            }),
            providesTags: [
                "appointments",
                "availability",
                "businesses",
                "clients",
                "members",
                "services",
            ],
        }),
        listOpenings: build.query({
            query: (queryArg) => ({
                url: `/slots/openings`,
                params: {
                    serviceId: queryArg.serviceId,
                    durationMin: queryArg.durationMin,
                    appointmentId: queryArg.appointmentId,
                    startDate: queryArg.startDate,
                    dayCount: queryArg.dayCount,
                    memberId: queryArg.memberId,
                    dayPart: queryArg.dayPart,
                },
            }),
            providesTags: [
                "appointments",
                "availability",
                "businesses",
                "clients",
                "members",
                "services",
            ],
        }),
        signUp: build.mutation({
            query: (queryArg) => ({
                url: `/auth/signup`,
                method: "POST",
                body: queryArg.signUpRequest,
            }),
            invalidatesTags: [],
        }),
        signIn: build.mutation({
            query: (queryArg) => ({
                url: `/auth/login`,
                method: "POST",
                body: queryArg.signInRequest,
            }),
            invalidatesTags: [],
        }),
        requestSignInCode: build.mutation({
            query: (queryArg) => ({
                url: `/auth/magic`,
                method: "POST",
                body: queryArg.emailRequest,
            }),
            invalidatesTags: [],
        }),
        signInWithCode: build.mutation({
            query: (queryArg) => ({
                url: `/auth/magic/verify`,
                method: "POST",
                body: queryArg.codeSignInRequest,
            }),
            invalidatesTags: [],
        }),
        requestPasswordReset: build.mutation({
            query: (queryArg) => ({
                url: `/auth/password-reset`,
                method: "POST",
                body: queryArg.emailRequest,
            }),
            invalidatesTags: [],
        }),
        resetPassword: build.mutation({
            query: (queryArg) => ({
                url: `/auth/password-reset/verify`,
                method: "POST",
                body: queryArg.passwordResetRequest,
            }),
            invalidatesTags: [],
        }),
        previewInvite: build.mutation({
            query: (queryArg) => ({
                url: `/auth/invite/preview`,
                method: "POST",
                body: queryArg.inviteRequest,
            }),
            invalidatesTags: [],
        }),
        acceptInvite: build.mutation({
            query: (queryArg) => ({
                url: `/auth/invite/accept`,
                method: "POST",
                body: queryArg.inviteAcceptRequest,
            }),
            invalidatesTags: [],
        }),
        getSession: build.query({
            query: () => ({ url: `/auth/session` }),
            providesTags: ["account", "businesses", "members"],
        }),
        renewSession: build.mutation({
            query: (queryArg) => ({
                url: `/auth/session/renew`,
                method: "POST",
                body: queryArg.sessionRenewal,
            }),
            invalidatesTags: [],
        }),
        switchMembership: build.mutation({
            query: (queryArg) => ({
                url: `/auth/session/switch`,
                method: "POST",
                body: queryArg.membershipSwitchRequest,
            }),
            invalidatesTags: [],
        }),
        acceptInviteWithSession: build.mutation({
            query: (queryArg) => ({
                url: `/auth/invite/join`,
                method: "POST",
                body: queryArg.inviteRequest,
            }),
            invalidatesTags: [],
        }),
        signOut: build.mutation({
            query: () => ({ url: `/auth/logout`, method: "POST" }),
            invalidatesTags: [],
        }),
        listBookingBlocks: build.query({
            query: (queryArg) => ({
                url: `/booking-blocks`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["clients", "appointments", "members"],
        }),
        upsertBookingBlock: build.mutation({
            query: (queryArg) => ({
                url: `/booking-blocks/${encodeURIComponent(String(queryArg.blockId))}`,
                method: "PUT",
                body: queryArg.bookingBlockUpsert,
            }),
            invalidatesTags: ["clients"],
        }),
        deleteBookingBlock: build.mutation({
            query: (queryArg) => ({
                url: `/booking-blocks/${encodeURIComponent(String(queryArg.blockId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["clients"],
        }),
        getBookingPage: build.query({
            query: () => ({ url: `/booking-page` }),
            providesTags: [
                "businesses",
                "appointments",
                "availability",
                "members",
                "services",
            ],
        }),
        updateBookingPagePhoto: build.mutation({
            query: (queryArg) => ({
                url: `/booking-page/photo`,
                method: "PUT",
                body: queryArg.photoUpload,
            }),
            invalidatesTags: ["businesses"],
        }),
        deleteBookingPagePhoto: build.mutation({
            query: () => ({ url: `/booking-page/photo`, method: "DELETE" }),
            invalidatesTags: ["businesses"],
        }),
        listBusinesses: build.query({
            query: () => ({ url: `/businesses` }),
            providesTags: ["businesses"],
        }),
        getCalendarFeed: build.query({
            query: () => ({ url: `/account/calendar-feed` }),
            providesTags: ["account"],
        }),
        createCalendarFeed: build.mutation({
            query: () => ({ url: `/account/calendar-feed`, method: "POST" }),
            invalidatesTags: ["account"],
        }),
        deleteCalendarFeed: build.mutation({
            query: () => ({ url: `/account/calendar-feed`, method: "DELETE" }),
            invalidatesTags: ["account"],
        }),
        listClients: build.query({
            query: (queryArg) => ({
                url: `/clients`,
                params: {
                    query: queryArg.query,
                    isDeleted: queryArg.isDeleted,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["clients", "appointments", "payments"],
        }),
        getClientCounts: build.query({
            query: () => ({ url: `/clients/counts` }),
            providesTags: ["clients", "appointments"],
        }),
        exportClients: build.query({
            query: () => ({ url: `/clients/export` }),
            providesTags: ["clients"],
        }),
        importClients: build.mutation({
            query: (queryArg) => ({
                url: `/clients/import`,
                method: "POST",
                body: queryArg.clientImport,
            }),
            invalidatesTags: ["clients"],
        }),
        getClient: build.query({
            query: (queryArg) => ({
                url: `/clients/${encodeURIComponent(String(queryArg.clientId))}`,
            }),
            providesTags: ["clients", "appointments", "payments"],
        }),
        upsertClient: build.mutation({
            query: (queryArg) => ({
                url: `/clients/${encodeURIComponent(String(queryArg.clientId))}`,
                method: "PUT",
                body: queryArg.clientUpsert,
                headers: {
                    "Idempotency-Key": queryArg["Idempotency-Key"],
                },
            }),
            invalidatesTags: ["clients"],
        }),
        deleteClient: build.mutation({
            query: (queryArg) => ({
                url: `/clients/${encodeURIComponent(String(queryArg.clientId))}`,
                method: "DELETE",
                params: {
                    cancelFutureAppointments: queryArg.cancelFutureAppointments,
                    refundPrepayment: queryArg.refundPrepayment,
                    notifyClient: queryArg.notifyClient,
                },
            }),
            invalidatesTags: ["clients", "appointments", "payments"],
        }),
        restoreClient: build.mutation({
            query: (queryArg) => ({
                url: `/clients/${encodeURIComponent(String(queryArg.clientId))}/restore`,
                method: "POST",
            }),
            invalidatesTags: ["clients"],
        }),
        checkHealth: build.query({
            query: () => ({ url: `/health` }),
            providesTags: [],
        }),
        listIntakeForms: build.query({
            query: (queryArg) => ({
                url: `/intake-forms`,
                params: {
                    clientId: queryArg.clientId,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["intake_forms"],
        }),
        updateAlertVisibility: build.mutation({
            query: (queryArg) => ({
                url: `/intake-forms/${encodeURIComponent(String(queryArg.formId))}/alert-visibility`,
                method: "PUT",
                body: queryArg.alertVisibility,
            }),
            invalidatesTags: ["intake_forms", "clients"],
        }),
        createIntakeLink: build.mutation({
            query: (queryArg) => ({
                url: `/intake-links`,
                method: "POST",
                body: queryArg.intakeLinkRequest,
            }),
            invalidatesTags: ["message_logs"],
        }),
        getIntakeSettings: build.query({
            query: () => ({ url: `/intake-settings` }),
            providesTags: ["businesses"],
        }),
        listMembers: build.query({
            query: (queryArg) => ({
                url: `/members`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["members"],
        }),
        getMemberWorkload: build.query({
            query: (queryArg) => ({
                url: `/members/${encodeURIComponent(String(queryArg.memberId))}/workload`,
            }),
            providesTags: ["members", "appointments"],
        }),
        upsertMember: build.mutation({
            query: (queryArg) => ({
                url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
                method: "PUT",
                body: queryArg.memberUpsert,
            }),
            invalidatesTags: ["members"],
        }),
        resendInvite: build.mutation({
            query: (queryArg) => ({
                url: `/members/${encodeURIComponent(String(queryArg.memberId))}/invite`,
                method: "POST",
            }),
            invalidatesTags: ["members"],
        }),
        revokeInvite: build.mutation({
            query: (queryArg) => ({
                url: `/members/${encodeURIComponent(String(queryArg.memberId))}/invite`,
                method: "DELETE",
            }),
            invalidatesTags: ["members", "services"],
        }),
        listMessageLogs: build.query({
            query: (queryArg) => ({
                url: `/message-logs`,
                params: {
                    appointmentId: queryArg.appointmentId,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["message_logs", "appointments", "clients"],
        }),
        resendMessage: build.mutation({
            query: (queryArg) => ({
                url: `/message-logs/${encodeURIComponent(String(queryArg.messageId))}/resend`,
                method: "POST",
            }),
            invalidatesTags: ["message_logs"],
        }),
        getReminderSettings: build.query({
            query: () => ({ url: `/reminder-settings` }),
            providesTags: ["reminder_settings", "businesses", "members"],
        }),
        updateReminderSettings: build.mutation({
            query: (queryArg) => ({
                url: `/reminder-settings`,
                method: "PUT",
                body: queryArg.reminderSettingsUpdate,
            }),
            invalidatesTags: ["reminder_settings", "message_logs"],
        }),
        listNotifications: build.query({
            query: (queryArg) => ({
                url: `/notifications`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["notifications"],
        }),
        markNotificationsRead: build.mutation({
            query: (queryArg) => ({
                url: `/notifications/read`,
                method: "POST",
                body: queryArg.readReceipt,
            }),
            invalidatesTags: ["notifications"],
        }),
        getPaymentAccount: build.query({
            query: () => ({ url: `/payments/account` }),
            providesTags: ["businesses"],
        }),
        connectPaymentAccount: build.mutation({
            query: () => ({ url: `/payments/account`, method: "POST" }),
            invalidatesTags: ["businesses"],
        }),
        listReaders: build.query({
            query: () => ({ url: `/payments/readers` }),
            providesTags: ["businesses"],
        }),
        getCheckout: build.query({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/checkout`,
            }),
            providesTags: ["appointments", "payments"],
        }),
        updateDiscount: build.mutation({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/discount`,
                method: "PUT",
                body: queryArg.discountUpdate,
            }),
            invalidatesTags: ["appointments", "payments"],
        }),
        getReceipt: build.query({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/receipt`,
            }),
            providesTags: [],
        }),
        emailReceipt: build.mutation({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/receipt/email`,
                method: "POST",
                body: queryArg.receiptRecipient,
            }),
            invalidatesTags: ["message_logs"],
        }),
        listPayments: build.query({
            query: (queryArg) => ({
                url: `/payments`,
                params: {
                    appointmentId: queryArg.appointmentId,
                    clientId: queryArg.clientId,
                    startDate: queryArg.startDate,
                    endDate: queryArg.endDate,
                    includeDeclined: queryArg.includeDeclined,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: [
                "payments",
                "appointments",
                "clients",
                "members",
                "services",
            ],
        }),
        createPayment: build.mutation({
            query: (queryArg) => ({
                url: `/payments`,
                method: "POST",
                body: queryArg.paymentCreate,
            }),
            invalidatesTags: ["payments", "appointments"],
        }),
        getPayment: build.query({
            query: (queryArg) => ({
                url: `/payments/${encodeURIComponent(String(queryArg.paymentId))}`,
            }),
            providesTags: [
                "payments",
                "appointments",
                "clients",
                "members",
                "services",
            ],
        }),
        refundPayment: build.mutation({
            query: (queryArg) => ({
                url: `/payments/${encodeURIComponent(String(queryArg.paymentId))}/refund`,
                method: "POST",
                body: queryArg.refundCreate,
            }),
            invalidatesTags: ["payments", "appointments"],
        }),
        listReassignmentProposals: build.query({
            query: (queryArg) => ({
                url: `/bulk-reassignments/proposals`,
                params: {
                    memberId: queryArg.memberId,
                    startsAt: queryArg.startsAt,
                    endsAt: queryArg.endsAt,
                },
            }),
            providesTags: [
                "appointments",
                "availability",
                "clients",
                "members",
                "services",
            ],
        }),
        applyBulkReassignment: build.mutation({
            query: (queryArg) => ({
                url: `/bulk-reassignments`,
                method: "POST",
                body: queryArg.bulkReassignment,
            }),
            invalidatesTags: ["appointments", "message_logs", "payments"],
        }),
        getPaymentReport: build.query({
            query: (queryArg) => ({
                url: `/reports/payments`,
                params: {
                    period: queryArg.period,
                    date: queryArg.date,
                },
            }),
            providesTags: [
                "appointments",
                "businesses",
                "members",
                "payments",
                "services",
            ],
        }),
        exportPayments: build.query({
            query: (queryArg) => ({
                url: `/reports/payments/export`,
                params: {
                    period: queryArg.period,
                    date: queryArg.date,
                },
            }),
            providesTags: ["appointments", "businesses", "members"],
        }),
        listMemberRates: build.query({
            query: (queryArg) => ({
                url: `/reports/member-rates`,
                params: {
                    period: queryArg.period,
                    date: queryArg.date,
                },
            }),
            providesTags: ["appointments", "businesses", "members", "availability"],
        }),
        listAvailability: build.query({
            query: () => ({ url: `/availability` }),
            providesTags: ["availability"],
        }),
        getAvailability: build.query({
            query: (queryArg) => ({
                url: `/members/${encodeURIComponent(String(queryArg.memberId))}/availability`,
            }),
            providesTags: ["availability"],
        }),
        updateAvailability: build.mutation({
            query: (queryArg) => ({
                url: `/members/${encodeURIComponent(String(queryArg.memberId))}/availability`,
                method: "PUT",
                body: queryArg.availabilityUpdate,
            }),
            invalidatesTags: ["availability"],
        }),
        listTimeOff: build.query({
            query: (queryArg) => ({
                url: `/time-off`,
                params: {
                    rangeStart: queryArg.rangeStart,
                    rangeEnd: queryArg.rangeEnd,
                    memberId: queryArg.memberId,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["availability"],
        }),
        getTimeOff: build.query({
            query: (queryArg) => ({
                url: `/time-off/${encodeURIComponent(String(queryArg.timeOffId))}`,
            }),
            providesTags: ["availability"],
        }),
        upsertTimeOff: build.mutation({
            query: (queryArg) => ({
                url: `/time-off/${encodeURIComponent(String(queryArg.timeOffId))}`,
                method: "PUT",
                body: queryArg.timeOffUpsert,
            }),
            invalidatesTags: ["availability"],
        }),
        deleteTimeOff: build.mutation({
            query: (queryArg) => ({
                url: `/time-off/${encodeURIComponent(String(queryArg.timeOffId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["availability"],
        }),
        upsertClosure: build.mutation({
            query: (queryArg) => ({
                url: `/closures/${encodeURIComponent(String(queryArg.closureId))}`,
                method: "PUT",
                body: queryArg.timeOffPeriod,
            }),
            invalidatesTags: ["availability"],
        }),
        deleteClosure: build.mutation({
            query: (queryArg) => ({
                url: `/closures/${encodeURIComponent(String(queryArg.closureId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["availability"],
        }),
        previewSeries: build.query({
            query: (queryArg) => ({
                url: `/series/${encodeURIComponent(String(queryArg.seriesId))}/preview`,
                params: {
                    intervalWeeks: queryArg.intervalWeeks,
                    visitCount: queryArg.visitCount,
                    serviceId: queryArg.serviceId,
                    memberId: queryArg.memberId,
                    startsAt: queryArg.startsAt,
                    durationMin: queryArg.durationMin,
                    adjustments: queryArg.adjustments,
                },
            }),
            providesTags: [
                "appointments",
                "availability",
                "businesses",
                "clients",
                "members",
                "services",
            ],
        }),
        createSeries: build.mutation({
            query: (queryArg) => ({
                url: `/series/${encodeURIComponent(String(queryArg.seriesId))}`,
                method: "PUT",
                body: queryArg.seriesCreate,
            }),
            invalidatesTags: ["appointments"],
        }),
        getFollowingVisits: build.query({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/following`,
            }),
            providesTags: ["appointments"],
        }),
        updateFollowingVisits: build.mutation({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/following`,
                method: "PUT",
                body: queryArg.followingVisitsUpdate,
            }),
            invalidatesTags: ["appointments"],
        }),
        previewFollowingVisits: build.query({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/following/preview`,
                params: {
                    serviceId: queryArg.serviceId,
                    memberId: queryArg.memberId,
                    startsAt: queryArg.startsAt,
                    durationMin: queryArg.durationMin,
                    adjustments: queryArg.adjustments,
                },
            }),
            providesTags: [
                "appointments",
                "availability",
                "businesses",
                "clients",
                "members",
                "services",
            ],
        }),
        cancelFollowingVisits: build.mutation({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/following/cancel`,
                method: "POST",
                body: queryArg.statusOptions,
            }),
            invalidatesTags: ["appointments", "payments"],
        }),
        listServices: build.query({
            query: (queryArg) => ({
                url: `/services`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["services"],
        }),
        upsertService: build.mutation({
            query: (queryArg) => ({
                url: `/services/${encodeURIComponent(String(queryArg.serviceId))}`,
                method: "PUT",
                body: queryArg.serviceUpsert,
            }),
            invalidatesTags: ["services"],
        }),
        listSoapNotes: build.query({
            query: (queryArg) => ({
                url: `/soap-notes`,
                params: {
                    clientId: queryArg.clientId,
                    memberId: queryArg.memberId,
                    status: queryArg.status,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: [
                "soap_notes",
                "appointments",
                "clients",
                "members",
                "services",
            ],
        }),
        listUnwrittenSessions: build.query({
            query: (queryArg) => ({
                url: `/soap-notes/unwritten`,
                params: {
                    memberId: queryArg.memberId,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: [
                "soap_notes",
                "appointments",
                "clients",
                "members",
                "services",
            ],
        }),
        getSoapNoteCounts: build.query({
            query: (queryArg) => ({
                url: `/soap-notes/counts`,
                params: {
                    memberId: queryArg.memberId,
                },
            }),
            providesTags: ["soap_notes", "appointments"],
        }),
        exportSoapNotes: build.query({
            query: (queryArg) => ({
                url: `/soap-notes/export`,
                params: {
                    clientId: queryArg.clientId,
                    startDate: queryArg.startDate,
                    endDate: queryArg.endDate,
                },
            }),
            providesTags: ["soap_notes"],
        }),
        getSoapNote: build.query({
            query: (queryArg) => ({
                url: `/soap-notes/${encodeURIComponent(String(queryArg.noteId))}`,
            }),
            providesTags: [
                "soap_notes",
                "appointments",
                "clients",
                "members",
                "services",
            ],
        }),
        upsertSoapNote: build.mutation({
            query: (queryArg) => ({
                url: `/soap-notes/${encodeURIComponent(String(queryArg.noteId))}`,
                method: "PUT",
                body: queryArg.soapNoteUpsert,
                headers: {
                    "Idempotency-Key": queryArg["Idempotency-Key"],
                },
            }),
            invalidatesTags: ["soap_notes"],
        }),
        deleteSoapNote: build.mutation({
            query: (queryArg) => ({
                url: `/soap-notes/${encodeURIComponent(String(queryArg.noteId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["soap_notes"],
        }),
        signSoapNote: build.mutation({
            query: (queryArg) => ({
                url: `/soap-notes/${encodeURIComponent(String(queryArg.noteId))}/sign`,
                method: "POST",
                body: queryArg.signatureRequest,
            }),
            invalidatesTags: ["soap_notes"],
        }),
        addSoapNoteAddendum: build.mutation({
            query: (queryArg) => ({
                url: `/soap-notes/${encodeURIComponent(String(queryArg.noteId))}/addenda`,
                method: "POST",
                body: queryArg.addendumRequest,
            }),
            invalidatesTags: ["soap_notes"],
        }),
        getSupportStatus: build.query({
            query: () => ({ url: `/support/status` }),
            providesTags: ["support"],
        }),
        listSupportMessages: build.query({
            query: (queryArg) => ({
                url: `/support/messages`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["support"],
        }),
        sendSupportMessage: build.mutation({
            query: (queryArg) => ({
                url: `/support/messages`,
                method: "POST",
                body: queryArg.supportMessageCreate,
            }),
            invalidatesTags: ["support"],
        }),
        markSupportMessagesRead: build.mutation({
            query: (queryArg) => ({
                url: `/support/messages/read`,
                method: "POST",
                body: queryArg.readReceipt,
            }),
            invalidatesTags: ["support"],
        }),
        sendSupportEmail: build.mutation({
            query: (queryArg) => ({
                url: `/support/emails`,
                method: "POST",
                body: queryArg.supportMessageCreate,
            }),
            invalidatesTags: ["support"],
        }),
        getRevisions: build.query({
            query: () => ({ url: `/sync/revisions` }),
            providesTags: ["appointments", "clients", "intake_forms", "soap_notes"],
        }),
        listPartitionClients: build.query({
            query: (queryArg) => ({
                url: `/sync/clients/${encodeURIComponent(String(queryArg.partition))}`,
            }),
            providesTags: ["appointments", "clients"],
        }),
        listWaitlistEntries: build.query({
            query: (queryArg) => ({
                url: `/waitlist-entries`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["waitlist"],
        }),
        upsertWaitlistEntry: build.mutation({
            query: (queryArg) => ({
                url: `/waitlist-entries/${encodeURIComponent(String(queryArg.entryId))}`,
                method: "PUT",
                body: queryArg.waitlistEntryUpsert,
            }),
            invalidatesTags: ["waitlist"],
        }),
        deleteWaitlistEntry: build.mutation({
            query: (queryArg) => ({
                url: `/waitlist-entries/${encodeURIComponent(String(queryArg.entryId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["waitlist"],
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as api };
export const { useDeleteBusinessMutation, useUpdateBusinessMutation, useListDevicesQuery, useSignOutDeviceMutation, useGetAccountQuery, useUpdatePasswordMutation, useCorrectEmailMutation, useRequestVerificationCodeMutation, useVerifyEmailMutation, useDeleteAccountMutation, useListAppointmentsQuery, useGetAppointmentQuery, useUpsertAppointmentMutation, useUpdateAppointmentStatusMutation, useCheckSlotQuery, useListOpeningsQuery, useSignUpMutation, useSignInMutation, useRequestSignInCodeMutation, useSignInWithCodeMutation, useRequestPasswordResetMutation, useResetPasswordMutation, usePreviewInviteMutation, useAcceptInviteMutation, useGetSessionQuery, useRenewSessionMutation, useSwitchMembershipMutation, useAcceptInviteWithSessionMutation, useSignOutMutation, useListBookingBlocksQuery, useUpsertBookingBlockMutation, useDeleteBookingBlockMutation, useGetBookingPageQuery, useUpdateBookingPagePhotoMutation, useDeleteBookingPagePhotoMutation, useListBusinessesQuery, useGetCalendarFeedQuery, useCreateCalendarFeedMutation, useDeleteCalendarFeedMutation, useListClientsQuery, useGetClientCountsQuery, useExportClientsQuery, useImportClientsMutation, useGetClientQuery, useUpsertClientMutation, useDeleteClientMutation, useRestoreClientMutation, useCheckHealthQuery, useListIntakeFormsQuery, useUpdateAlertVisibilityMutation, useCreateIntakeLinkMutation, useGetIntakeSettingsQuery, useListMembersQuery, useGetMemberWorkloadQuery, useUpsertMemberMutation, useResendInviteMutation, useRevokeInviteMutation, useListMessageLogsQuery, useResendMessageMutation, useGetReminderSettingsQuery, useUpdateReminderSettingsMutation, useListNotificationsQuery, useMarkNotificationsReadMutation, useGetPaymentAccountQuery, useConnectPaymentAccountMutation, useListReadersQuery, useGetCheckoutQuery, useUpdateDiscountMutation, useGetReceiptQuery, useEmailReceiptMutation, useListPaymentsQuery, useCreatePaymentMutation, useGetPaymentQuery, useRefundPaymentMutation, useListReassignmentProposalsQuery, useApplyBulkReassignmentMutation, useGetPaymentReportQuery, useExportPaymentsQuery, useListMemberRatesQuery, useListAvailabilityQuery, useGetAvailabilityQuery, useUpdateAvailabilityMutation, useListTimeOffQuery, useGetTimeOffQuery, useUpsertTimeOffMutation, useDeleteTimeOffMutation, useUpsertClosureMutation, useDeleteClosureMutation, usePreviewSeriesQuery, useCreateSeriesMutation, useGetFollowingVisitsQuery, useUpdateFollowingVisitsMutation, usePreviewFollowingVisitsQuery, useCancelFollowingVisitsMutation, useListServicesQuery, useUpsertServiceMutation, useListSoapNotesQuery, useListUnwrittenSessionsQuery, useGetSoapNoteCountsQuery, useExportSoapNotesQuery, useGetSoapNoteQuery, useUpsertSoapNoteMutation, useDeleteSoapNoteMutation, useSignSoapNoteMutation, useAddSoapNoteAddendumMutation, useGetSupportStatusQuery, useListSupportMessagesQuery, useSendSupportMessageMutation, useMarkSupportMessagesReadMutation, useSendSupportEmailMutation, useGetRevisionsQuery, useListPartitionClientsQuery, useListWaitlistEntriesQuery, useUpsertWaitlistEntryMutation, useDeleteWaitlistEntryMutation, } = injectedRtkApi;
