FROM python:3.11-slim-bookworm AS build

RUN pip install --no-cache-dir "poetry>=2.5,<2.6"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY alembic.ini ./
COPY migrations migrations
COPY src src
# An editable install: GET /ready finds the migrations relative to the package.
RUN poetry install --only-root --no-interaction


FROM python:3.11-slim-bookworm

RUN useradd --uid 10001 --create-home --home-dir /var/lib/ridgecap ridgecap
COPY --from=build /app /app
ENV PATH="/app/.venv/bin:$PATH" PYTHONUNBUFFERED=1
# Otherwise glibc keeps an arena of freed image and PDF buffers for each thread.
ENV MALLOC_ARENA_MAX=2
WORKDIR /app
USER 10001
VOLUME /var/lib/ridgecap
EXPOSE 8000
CMD ["python", "-m", "ridgecap.main", "--host", "0.0.0.0"]
