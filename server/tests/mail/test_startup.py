import subprocess
import sys

DEFERRED_MODULES = {"farewing.mail.extraction", "googleapiclient", "google.auth", "httplib2", "dkim"}


def test_api_imports_no_extraction_or_google_library():
    code = "import sys, farewing.cli, farewing.app; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", code], text=True).split()

    assert DEFERRED_MODULES.intersection(module_names) == set()
