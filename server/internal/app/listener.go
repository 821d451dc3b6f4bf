package app

import (
	"crypto/tls"
	"fmt"
	"net"
)

// Listen opens PORT on LISTEN_HOST, with TLS if TLS_CERT_FILE is set.
func (a *App) Listen() (net.Listener, error) {
	settings := a.Options.Config
	var tlsConfig *tls.Config
	if settings.TLSCertFile != "" {
		certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
		if err != nil {
			return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
		}
		tlsConfig = &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.ListenHost, fmt.Sprint(settings.Port)))
	if err != nil {
		return nil, fmt.Errorf("port %d is not available: free it or set PORT (%w)", settings.Port, err)
	}
	if tlsConfig == nil {
		return listener, nil
	}
	return tls.NewListener(listener, tlsConfig), nil
}
