package faulttest_test

import (
	"bufio"
	"encoding/json"
	"io"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/apptest"
)

// deployment is the production binary, with a proxy before each of its instances and services.
type deployment struct {
	// fixtures arranges and inspects the same database without passing through a proxy.
	fixtures                     *apptest.Server
	postgres, redis, store, smtp *tcpProxy
	instances                    []*instance
}

type instance struct {
	proxy       *tcpProxy
	binaryPath  string
	environment []string
	process     *exec.Cmd
}

func buildBinary(t *testing.T) string {
	binaryPath := filepath.Join(t.TempDir(), "jalon")
	output, err := exec.Command("go", "build", "-o", binaryPath, "jalon.app/server/cmd/jalon").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return binaryPath
}

// proxyURL starts a proxy to the host of rawURL, and returns the URL that passes through it.
func proxyURL(t *testing.T, rawURL string) (*tcpProxy, string) {
	address, err := url.Parse(rawURL)
	require.NoError(t, err)
	proxy := startProxy(t, address.Host)
	address.Host = proxy.address
	return proxy, address.String()
}

func startDeployment(t *testing.T, binaryPath string, instanceCount int) *deployment {
	fixtures := apptest.NewServer(t)
	fixtures.Clock.Set(time.Now().Format(time.RFC3339)) // The binary checks tokens against the system clock.
	storeConfig := fixtures.StandIns.Store.Config
	postgres, databaseURL := proxyURL(t, fixtures.DatabaseURL)
	redis, redisURL := proxyURL(t, fixtures.StandIns.RedisURL)
	store, storeURL := proxyURL(t, storeConfig.Endpoint)
	started := &deployment{fixtures: fixtures, postgres: postgres, redis: redis, store: store, smtp: startProxy(t, fixtures.StandIns.Inbox.Address)}
	environment := []string{
		"HTTP_ADDRESS=127.0.0.1:0",
		"PUBLIC_URL=" + apptest.PublicURL,
		"SESSION_SECRET=" + fixtures.Auth.SessionSecret,
		"DATABASE_URL=" + databaseURL,
		"DATABASE_MAX_CONNECTIONS=8",
		"REDIS_URL=" + redisURL,
		"SMTP_ADDRESS=" + started.smtp.address,
		"MAIL_FROM=no-reply@example.com",
		"S3_ENDPOINT=" + storeURL,
		"S3_REGION=" + storeConfig.Region,
		"S3_BUCKET=" + storeConfig.Bucket,
		"S3_ACCESS_KEY_ID=" + storeConfig.AccessKeyID,
		"S3_SECRET_ACCESS_KEY=" + storeConfig.SecretAccessKey,
		"OPERATOR_NAME=Example",
		"OPERATOR_POSTAL_ADDRESS=1 rue Exemple, Lyon",
		"OPERATOR_CONTACT_EMAIL=contact@example.com",
	}
	for range instanceCount {
		added := &instance{proxy: startProxy(t, ""), binaryPath: binaryPath, environment: environment}
		added.start(t)
		t.Cleanup(added.kill)
		started.instances = append(started.instances, added)
	}
	return started
}

// start runs `jalon serve` and points the proxy at the address in its first log line.
func (i *instance) start(t *testing.T) {
	i.process = exec.Command(i.binaryPath, "serve")
	i.process.Env = i.environment
	log, logWriter, err := os.Pipe()
	require.NoError(t, err)
	i.process.Stdout, i.process.Stderr = logWriter, logWriter
	require.NoError(t, i.process.Start())
	require.NoError(t, logWriter.Close())

	lines := bufio.NewScanner(log)
	var entry struct{ Address string }
	for entry.Address == "" {
		previousLine := lines.Text()
		require.True(t, lines.Scan(), "jalon serve exited: %s", previousLine)
		_ = json.Unmarshal(lines.Bytes(), &entry)
	}
	i.proxy.setTarget(entry.Address)
	go func() {
		_, _ = io.Copy(io.Discard, log)
		_ = log.Close()
	}()
}

func (i *instance) kill() {
	i.proxy.setTarget("")
	_ = i.process.Process.Kill()
	_ = i.process.Wait()
}
