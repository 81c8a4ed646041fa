package billing

import (
	"crypto/x509"
	"crypto/x509/pkix"
	_ "embed"
	"encoding/asn1"
	"encoding/base64"
	"encoding/pem"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const appleChainLength = 3

//go:embed AppleRootCA-G3.pem
var appleRootPEM []byte

// Extensions that mark Apple's receipt-signing certificate and its issuer.
var (
	appleLeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	appleIntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// LoadAppleRoot returns the pinned Apple Root CA - G3.
func LoadAppleRoot() (*x509.Certificate, error) {
	block, _ := pem.Decode(appleRootPEM)
	return x509.ParseCertificate(block.Bytes)
}

// appleClaims is the part that every signed payload has.
type appleClaims struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (c appleClaims) getSignedAt() time.Time { return time.UnixMilli(c.SignedDate).UTC() }

type applePayload interface {
	jwt.Claims
	getSignedAt() time.Time
}

// decodeSigned fills payload from an ES256 JWS whose chain led to the root when it was signed.
func (a *AppStore) decodeSigned(signed string, payload applePayload) error {
	_, err := jwt.ParseWithClaims(signed, payload, func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		return chain[0].PublicKey, a.verifyChain(chain[0], chain[1], payload.getSignedAt())
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))
	if err != nil {
		return newRejection("verify JWS: %v", err)
	}
	return nil
}

func parseChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != appleChainLength {
		return nil, fmt.Errorf("x5c has %d certificates; expected %d", len(entries), appleChainLength)
	}
	chain := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func (a *AppStore) verifyChain(leaf, intermediate *x509.Certificate, signedAt time.Time) error {
	if !hasExtension(leaf, appleLeafOID) || !hasExtension(intermediate, appleIntermediateOID) {
		return errors.New("x5c lacks Apple's receipt-signing extensions")
	}
	options := x509.VerifyOptions{
		Roots: x509.NewCertPool(), Intermediates: x509.NewCertPool(),
		CurrentTime: signedAt, KeyUsages: []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	}
	options.Roots.AddCert(a.Root)
	options.Intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(options)
	if err != nil {
		return err
	}
	if len(chains[0]) != appleChainLength {
		return errors.New("x5c[0] is not issued by x5c[1]")
	}
	return nil
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(oid) })
}
