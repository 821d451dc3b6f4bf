package main

import (
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"yamabiko/server/internal/app"
	"yamabiko/server/internal/guide"
)

func newGuideCommands() []*cobra.Command {
	return []*cobra.Command{
		newCreateCompanyCommand(),
		{
			Use:   "list-companies",
			Short: "List the guide companies",
			Args:  cobra.NoArgs,
			RunE:  runWithApp(listCompanies),
		},
		{
			Use:   "delete-company COMPANY_ID",
			Short: "Delete a company whose guides are all revoked",
			Args:  cobra.ExactArgs(1),
			RunE:  runWithID(deleteCompany),
		},
		{
			Use:   "issue-guide COMPANY_ID EMAIL",
			Short: "Add a guide, mail a sign-in code and print the guide's ID; run it again to replace the code",
			Args:  cobra.ExactArgs(2),
			RunE:  runWithID(issueGuide),
		},
		{
			Use:   "list-guides COMPANY_ID",
			Short: "List a company's guides",
			Args:  cobra.ExactArgs(1),
			RunE:  runWithID(listGuides),
		},
		{
			Use:   "revoke-guide GUIDE_ID",
			Short: "End a guide's code, sessions and rooms at once, and delete the customers' photos",
			Args:  cobra.ExactArgs(1),
			RunE:  runWithID(revokeGuide),
		},
	}
}

func newCreateCompanyCommand() *cobra.Command {
	var maxMembers int
	command := &cobra.Command{
		Use:   "create-company NAME",
		Short: "Create a guide company and print its ID",
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(cmd *cobra.Command, a *app.App, args []string) error {
			company, err := a.Staff.Accounts.CreateCompany(cmd.Context(), args[0], maxMembers)
			if err != nil {
				return err
			}
			return printTable(cmd, []string{company.ID.String()})
		}),
	}
	command.Flags().IntVar(&maxMembers, "max-members", guide.DefaultMaxMembers, "room size, the guide included")
	return command
}

func listCompanies(cmd *cobra.Command, a *app.App, _ []string) error {
	companies, err := a.Staff.Accounts.ListCompanies(cmd.Context())
	if err != nil {
		return err
	}
	rows := [][]string{{"ID", "MAX MEMBERS", "NAME"}}
	for _, company := range companies {
		rows = append(rows, []string{company.ID.String(), strconv.Itoa(company.MaxMembers), company.Name})
	}
	return printTable(cmd, rows...)
}

func deleteCompany(cmd *cobra.Command, a *app.App, companyID uuid.UUID, _ []string) error {
	if err := a.Staff.Accounts.DeleteCompany(cmd.Context(), companyID); err != nil {
		return err
	}
	cmd.Printf("Deleted company %s\n", companyID)
	return nil
}

func issueGuide(cmd *cobra.Command, a *app.App, companyID uuid.UUID, args []string) error {
	issued, err := a.Staff.Accounts.IssueGuide(cmd.Context(), companyID, args[0])
	if err != nil {
		return err
	}
	cmd.Printf("Queued the mail to %s; a running server sends it\n", issued.Email)
	return printTable(cmd, []string{issued.ID.String()})
}

func listGuides(cmd *cobra.Command, a *app.App, companyID uuid.UUID, _ []string) error {
	guides, err := a.Staff.Accounts.ListGuides(cmd.Context(), companyID)
	if err != nil {
		return err
	}
	rows := [][]string{{"ID", "EMAIL", "STATUS"}}
	for _, listed := range guides {
		rows = append(rows, []string{listed.ID.String(), listed.Email, describeGuideStatus(listed)})
	}
	return printTable(cmd, rows...)
}

func describeGuideStatus(listed guide.Guide) string {
	switch {
	case listed.RevokedAt != nil:
		return "revoked " + listed.RevokedAt.Format(time.RFC3339)
	case listed.MailedAt != nil:
		return "mailed " + listed.MailedAt.Format(time.RFC3339)
	default:
		return "mail pending"
	}
}

func revokeGuide(cmd *cobra.Command, a *app.App, guideID uuid.UUID, _ []string) error {
	if err := a.Staff.Accounts.RevokeGuide(cmd.Context(), guideID); err != nil {
		return err
	}
	cmd.Printf("Revoked guide %s\n", guideID)
	return nil
}
