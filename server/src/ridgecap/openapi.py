"""Write the OpenAPI document to standard output: `python -m ridgecap.openapi`."""

import json
import sys

from ridgecap.app import create_app
from ridgecap.settings import Settings

if __name__ == "__main__":
    # Settings are read only at start-up, so generating the schema needs no values.
    document = create_app(Settings.model_construct()).openapi()
    sys.stdout.write(json.dumps(document, indent=2) + "\n")
