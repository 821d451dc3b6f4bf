package main

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/apptest"
)

func setUpStaffEnvironment(t *testing.T) {
	for name, value := range apptest.CreateEnvironment(t) {
		t.Setenv(name, value)
	}
	// No worker runs, so nothing connects to this host.
	t.Setenv("SMTP_HOST", "127.0.0.1")
	t.Setenv("SMTP_FROM", "guides@yamabiko.test")
}

// runStaffCommand returns the last line that the command printed.
func runStaffCommand(t *testing.T, input string, args ...string) string {
	t.Helper()
	var output bytes.Buffer
	root := newRootCommand()
	root.SetArgs(args)
	root.SetIn(strings.NewReader(input))
	root.SetOut(&output)
	require.NoError(t, root.ExecuteContext(t.Context()))
	lines := strings.Split(strings.TrimSpace(output.String()), "\n")
	return lines[len(lines)-1]
}

func TestOperatorIssuesListsAndRevokesAGuide(t *testing.T) {
	setUpStaffEnvironment(t)
	companyID := runStaffCommand(t, "", "create-company", "Test Tours", "--max-members", "8")
	assert.Regexp(t, companyID+` +8 +Test Tours`, runStaffCommand(t, "", "list-companies"))

	guideID := runStaffCommand(t, "", "issue-guide", companyID, "guide@example.test")
	assert.Regexp(t, guideID+` +guide@example.test +mail pending`, runStaffCommand(t, "", "list-guides", companyID))

	runStaffCommand(t, "", "revoke-guide", guideID)
	assert.Contains(t, runStaffCommand(t, "", "list-guides", companyID), "revoked")

	runStaffCommand(t, "", "delete-company", companyID)
	assert.NotContains(t, runStaffCommand(t, "", "list-companies"), companyID)
}

func TestOperatorCreatesAVenueAndSetsItsPasscode(t *testing.T) {
	setUpStaffEnvironment(t)
	venueID := runStaffCommand(t, "", "create-venue", "kiroro", "Center Stage")

	runStaffCommand(t, "long passcode\n", "set-passcode", venueID)

	assert.Regexp(t, venueID+` +kiroro +true +Center Stage`, runStaffCommand(t, "", "list-venues"))
}

func TestOperatorDeletesAVenue(t *testing.T) {
	setUpStaffEnvironment(t)
	venueID := runStaffCommand(t, "", "create-venue", "kiroro", "Center Stage")

	runStaffCommand(t, "", "delete-venue", venueID)

	assert.NotContains(t, runStaffCommand(t, "", "list-venues"), venueID)
}
