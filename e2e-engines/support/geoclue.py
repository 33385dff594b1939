"""A python-dbusmock template that stands in for GeoClue, from which WebKitGTK takes its position."""

import dbus

BUS_NAME = "org.freedesktop.GeoClue2"
MAIN_OBJ = "/org/freedesktop/GeoClue2/Manager"
MAIN_IFACE = f"{BUS_NAME}.Manager"
SYSTEM_BUS = True

CLIENT = "/org/freedesktop/GeoClue2/Client/1"
LOCATION = f"{CLIENT}/Location/1"


def load(mock, here):
    location = {
        "Latitude": float(here["latitude"]),
        "Longitude": float(here["longitude"]),
        "Accuracy": float(here["accuracy"]),
        "Altitude": 0.0,
        "Speed": -1.0,
        "Heading": -1.0,
        "Timestamp": dbus.Struct((dbus.UInt64(0), dbus.UInt64(0))),
    }
    mock.AddObject(LOCATION, f"{BUS_NAME}.Location", location, [])
    start = f"""
import time
objects["{LOCATION}"].Set("{BUS_NAME}.Location", "Timestamp", dbus.Struct((dbus.UInt64(time.time()), dbus.UInt64(0))))
self.EmitSignal("", "LocationUpdated", "oo", ["/", "{LOCATION}"])
"""
    client = {"DesktopId": "", "RequestedAccuracyLevel": dbus.UInt32(0)}
    mock.AddObject(CLIENT, f"{BUS_NAME}.Client", client, [("Start", "", "", start), ("Stop", "", "", "")])
    mock.AddMethods(MAIN_IFACE, [(name, "", "o", f'ret = "{CLIENT}"') for name in ("GetClient", "CreateClient")])
