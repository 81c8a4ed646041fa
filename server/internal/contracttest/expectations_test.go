package contracttest_test

import (
	"bytes"
	"image"
	"image/png"
	"maps"

	"jalon.app/server/internal/apptest"
)

// expectation says who may call an operation on the fixture's resources. Everyone else must be denied.
type expectation struct {
	allowed   []caller
	overrides apptest.Object
	// problemCode is what an allowed caller gets in place of a 2xx, where no example can succeed.
	problemCode string
	// denialCode is a refusal that a denied caller may get, besides forbidden and notFound.
	denialCode string
	// unchangedTable marks an idempotent write: another user gets a 2xx, but must not change this table.
	unchangedTable string
}

var (
	everyone         = []caller{anonymous, student, otherStudent, recruiter, otherRecruiter, editor, closedAccount}
	signedIn         = []caller{student, otherStudent, recruiter, otherRecruiter, editor}
	students         = []caller{student, otherStudent}
	recruiters       = []caller{recruiter, otherRecruiter}
	allButRecruiter  = []caller{student, otherStudent, otherRecruiter, editor}
	studentOnly      = []caller{student}
	recruiterOnly    = []caller{recruiter}
	editorOnly       = []caller{editor}
	bothCounterparts = []caller{student, recruiter}
)

// operationsByCallers lists the operations whose example succeeds unchanged.
var operationsByCallers = []struct {
	allowed      []caller
	operationIDs []string
}{
	{everyone, []string{
		"createPasskeyChallenge", "getAndroidAssetLinks", "getAppleAppSiteAssociation", "getLiveness",
		"getOpenApiDocument", "getReadiness", "requestCode", "getOperator", "getTermsPage", "getPrivacyPage", "getDeletionPage",
	}},
	{signedIn, []string{
		"blockUser", "createCardReview", "createCv", "createPasskeyRegistrationChallenge", "createPost", "createSavedSearch",
		"createThread", "getHome", "getHousingListing", "getMe", "getNote", "getOffer", "getPracticeOverview",
		"getRecruiterRequest", "getThread", "getToeicEstimate", "listApplications", "listBlockedUsers", "listBookmarks",
		"listCardSchedules", "listCities", "listConversations", "listCvs", "listDeckCards", "listNotifications", "listOwnOffers",
		"listPasskeys", "listPosts", "listSavedSearches", "listSubjects", "listThreads", "prefetchPracticeSet",
		"searchHousingListings", "searchOffers", "setBookmark", "setReadingPosition", "setScoreTarget", "signOut",
		"startAttempt", "unblockUser", "updateMe", "setPostVote", "setThreadVote", "deleteMe", "exportMe",
	}},
	{studentOnly, []string{
		"deletePasskey", "deletePost", "deleteThread", "getAttempt", "getCv", "getCvPdf",
		"getMedia", "saveAttemptAnswer", "setAcceptedPost", "submitAttempt", "updateCv", "updatePost",
		"updateSavedSearch", "updateThread", "withdrawApplication",
	}},
	{bothCounterparts, []string{"getApplication", "getApplicationPdf"}},
	{recruiters, []string{"createHousingListing", "createOffer", "listOwnHousingListings"}},
	{recruiterOnly, []string{
		"closeHousingListing", "closeOffer", "listOfferApplications", "updateApplication",
		"updateHousingListing", "updateOffer",
	}},
	{editorOnly, []string{
		"createBlockedTerm", "createCard", "createDeck", "createNote", "createQuestionItem", "createSubject", "deleteBlockedTerm",
		"deleteCard", "deleteDeck", "deleteNote", "deleteQuestionItem", "getEditorOverview", "getQuestionItem", "listAuditEntries",
		"listBlockedTerms", "listModerationQueue", "listQuestionItems", "listSuspendedUsers", "reinstateUser", "searchDeckCards",
		"suspendUser", "updateCard", "updateDeck", "updateNote", "updateQuestionItem", "updateSubject",
	}},
}

// detailedExpectations holds the operations that need more than their example.
var detailedExpectations = map[string]expectation{
	"getLegalDocument":          {allowed: everyone, overrides: apptest.Object{"document": "terms"}},
	"submitDeletionPage":        {allowed: everyone},
	"sendMessage":               {allowed: allButRecruiter},
	"getConversation":           {allowed: allButRecruiter},
	"createApplication":         {allowed: studentOnly, denialCode: "ownOffer", overrides: apptest.Object{"offerId": "@offerWithoutApplicant"}},
	"createMistakeCard":         {allowed: studentOnly, denialCode: "answerNotRevealed"},
	"createRecruiterRequest":    {allowed: students, denialCode: "notAStudent"},
	"deleteCardReview":          {allowed: studentOnly, unchangedTable: "card_reviews"},
	"deleteCv":                  {allowed: studentOnly, unchangedTable: "cvs"},
	"deleteMistakeCard":         {allowed: studentOnly, unchangedTable: "cards"},
	"deleteSavedSearch":         {allowed: studentOnly, unchangedTable: "saved_searches"},
	"markNotificationRead":      {allowed: studentOnly, unchangedTable: "notifications"},
	"markMessagesRead":          {allowed: recruiterOnly, unchangedTable: "messages"},
	"deleteSubject":             {allowed: editorOnly, problemCode: "subjectNotEmpty"},
	"verifyCode":                {allowed: everyone, problemCode: "wrongCode"},
	"verifyPasskey":             {allowed: everyone, problemCode: "passkeyRejected"},
	"registerPasskey":           {allowed: signedIn, problemCode: "passkeyRejected"},
	"streamEvents":              {allowed: signedIn, problemCode: "upgradeRequired"},
	"verifyReceipt":             {allowed: signedIn, problemCode: "storeNotConfigured"},
	"receiveAppleNotification":  {allowed: everyone, problemCode: "storeNotConfigured"},
	"receiveGoogleNotification": {allowed: everyone, problemCode: "storeNotConfigured", overrides: apptest.Object{"token": "token"}},
	"uploadMedia":               {allowed: signedIn, overrides: apptest.Object{"file": encodeImage()}},
	"listNotes":                 {allowed: signedIn, overrides: apptest.Object{"subjectId": "@subject"}},
	"listDecks":                 {allowed: signedIn, overrides: apptest.Object{"subjectId": "@subject"}},
	"getProgress":               {allowed: signedIn, overrides: apptest.Object{"exam": "TOEIC"}},
	"listAttempts":              {allowed: signedIn, overrides: apptest.Object{"exam": "TOEIC"}},
	"createReport":              {allowed: signedIn, overrides: apptest.Object{"targetId": "@thread"}},
	"listMessages":              {allowed: signedIn},
	"setSubjectOrder":           {allowed: editorOnly, overrides: apptest.Object{"subjectIds": []string{"@subject"}}},
	"changeQuestionStatus":      {allowed: editorOnly, overrides: apptest.Object{"questionIds": []string{"@draftQuestion"}}},
	"getImportTemplate":         {allowed: editorOnly, overrides: apptest.Object{"kind": "questions"}},
	"exportFile":                {allowed: editorOnly, overrides: apptest.Object{"kind": "questions"}},
	"importFile": {allowed: editorOnly, overrides: apptest.Object{
		"kind": "cards", "deckId": "@deck", "file": []byte("front,back\nyield,rendement\n"),
	}},
	"createModerationDecision": {allowed: editorOnly, overrides: apptest.Object{
		"targetType": "offer", "targetId": "@pendingOffer", "decision": "publish",
	}},
}

func listExpectations() map[string]expectation {
	expectations := maps.Clone(detailedExpectations)
	for _, group := range operationsByCallers {
		for _, operationID := range group.operationIDs {
			expectations[operationID] = expectation{allowed: group.allowed}
		}
	}
	return expectations
}

func encodeImage() []byte {
	var content bytes.Buffer
	if err := png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))); err != nil {
		panic(err)
	}
	return content.Bytes()
}
