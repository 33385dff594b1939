name: campus-safety

x-service: &service
  restart: unless-stopped
  # Every connected phone holds a socket.
  ulimits:
    nofile: 131072
  # Room for a whole campus to connect at once.
  sysctls:
    net.core.somaxconn: 65535

services:
  nginx:
    <<: *service
    image: nginx:stable
    ports: ['80:80', '443:443']
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ./tls:/etc/nginx/tls:ro
    depends_on:
      # nginx looks up the servers' addresses when it starts.
      app: { condition: service_healthy, restart: true }

  app:
    <<: *service
    build: { context: .., dockerfile: deploy/Dockerfile }
    init: true
    deploy:
      replicas: 2
    env_file: .env
    environment:
      DATABASE_URL: postgres://campus:${POSTGRES_PASSWORD:?set it in deploy/.env}@postgres/campus
      TRUST_PROXY: uniquelocal
    volumes: ['photos:/data']
    stop_grace_period: 30s
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: campus
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in deploy/.env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'campus']
      interval: 5s
      retries: 20

volumes:
  photos:
  database:
