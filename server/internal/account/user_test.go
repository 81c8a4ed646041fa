package account_test

import (
	"reflect"
	"testing"

	"github.com/stretchr/testify/assert"

	"jalon.app/server/internal/account"
)

func TestScanTargetsCoverEveryUserField(t *testing.T) {
	assert.Len(t, new(account.User).ListScanTargets(), reflect.TypeFor[account.User]().NumField())
}
