# The server, behind a proxy that gets and renews its HTTPS certificate. The settings are in .env.
name: estate

services:
  app:
    build: .
    env_file: .env
    environment:
      # Port 4000 is not published, so only the proxy calls from these private ranges.
      TRUST_PROXY: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
    volumes:
      - data:/data
      - backups:/backups
    init: true
    restart: unless-stopped
    # The server gives the requests under way 20 seconds to finish.
    stop_grace_period: 30s
    # This driver rotates its files, so logs cannot fill the disk.
    logging:
      driver: local

  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${PUBLIC_URL:?copy estate.env.example to .env and set it there} --to app:4000
    ports:
      - 80:80
      - 443:443
      - 443:443/udp
    volumes:
      - certificates:/data
    restart: unless-stopped
    logging:
      driver: local

volumes:
  data:
  backups:
  certificates:
